import type { RandomAccessSource } from '@/services/documentPicker';

import { ImportError } from '../ImportError';
import { readExactRange } from './zipDirectory';

// fzstd allocates whatever window a frame declares and decodes every block of a chunk in one call.
// Reading the headers first bounds both. Header layouts: RFC 8878, section 3.1.1.

export interface ZstdFrameHeader {
  readonly sizeBytes: number;
  readonly checksumSizeBytes: number;
}

export interface ZstdBlockHeader {
  /** The offset of the first byte after the block. */
  readonly endOffset: number;
  readonly isLast: boolean;
}

const MAGIC_NUMBER = 0xfd2fb528;
const MAX_FRAME_HEADER_BYTES = 18;
const BLOCK_HEADER_BYTES = 3;
const RUN_LENGTH_BLOCK_TYPE = 1;
/** Anki compresses with a 2 MiB window. */
const MAX_WINDOW_BYTES = 32 * 1024 ** 2;

function decodeLittleEndian(bytes: Uint8Array): number {
  return bytes.reduceRight((value, byte) => value * 256 + byte, 0);
}

export async function readZstdFrameHeader(source: RandomAccessSource): Promise<ZstdFrameHeader> {
  const bytes = await source.readRange(0, MAX_FRAME_HEADER_BYTES);
  if (decodeLittleEndian(bytes.subarray(0, 4)) !== MAGIC_NUMBER) {
    throw new ImportError('corrupt_package', 'The collection does not start with a Zstandard frame.');
  }
  const descriptor = bytes[4];
  const isSingleSegment = (descriptor & 0x20) !== 0;
  const hasChecksum = (descriptor & 0x04) !== 0;
  const contentSizeOffset = (isSingleSegment ? 5 : 6) + [0, 1, 2, 4][descriptor & 0x03];
  const sizeBytes = contentSizeOffset + [isSingleSegment ? 1 : 0, 2, 4, 8][descriptor >> 6];
  const windowBytes = isSingleSegment
    ? decodeLittleEndian(bytes.subarray(contentSizeOffset, sizeBytes))
    : 2 ** (10 + (bytes[5] >> 3));
  if (windowBytes > MAX_WINDOW_BYTES) {
    throw new ImportError(
      'collection_too_large',
      `The Zstandard window must be at most ${MAX_WINDOW_BYTES} bytes, received ${windowBytes}.`,
    );
  }
  return { sizeBytes, checksumSizeBytes: hasChecksum ? 4 : 0 };
}

export async function readZstdBlockHeader(
  source: RandomAccessSource,
  offset: number,
): Promise<ZstdBlockHeader> {
  const header = decodeLittleEndian(await readExactRange(source, offset, BLOCK_HEADER_BYTES));
  const contentBytes = ((header >> 1) & 0x03) === RUN_LENGTH_BLOCK_TYPE ? 1 : header >> 3;
  return { endOffset: offset + BLOCK_HEADER_BYTES + contentBytes, isLast: (header & 0x01) !== 0 };
}
