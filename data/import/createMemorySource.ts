import type { RandomAccessSource } from '@/services/documentPicker';

export function createMemorySource(bytes: Uint8Array): RandomAccessSource {
  return {
    sizeBytes: bytes.length,
    readRange: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}
