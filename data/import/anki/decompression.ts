import { Inflate } from 'fflate';
import { Decompress } from 'fzstd';

import type { RandomAccessSource } from '@/services/documentPicker';

import { ImportError } from '../ImportError';
import type { ImportTask } from '../ImportTask';
import { openZipEntry, readExactRange, type ZipEntry } from './zipDirectory';
import { readZstdBlockHeader, readZstdFrameHeader } from './zstdFrame';

export type ChunkWriter = (chunk: Uint8Array) => void;

type PushInput = (input: Uint8Array, isFinal: boolean) => void;

export const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
const STORED_CHUNK_BYTES = 256 * 1024;
/** DEFLATE expands at most 1,032 times, so one chunk produces at most about 8 MB. */
const DEFLATE_CHUNK_BYTES = 8 * 1024;

/** Calls `writeChunk` outside the decoder, so that a write error is not reported as corrupt data. */
function createDecoder(Decoder: typeof Inflate | typeof Decompress, writeChunk: ChunkWriter): PushInput {
  const outputChunks: Uint8Array[] = [];
  const decoder = new Decoder((chunk: Uint8Array) => outputChunks.push(chunk));
  return (input, isFinal) => {
    try {
      decoder.push(input, isFinal);
    } catch (error) {
      throw new ImportError('corrupt_package', 'The compressed data is invalid.', { cause: error });
    }
    for (const chunk of outputChunks.splice(0)) {
      if (chunk.length > 0) writeChunk(chunk);
    }
  };
}

export async function streamZipEntry(
  archive: RandomAccessSource,
  entry: ZipEntry,
  writeChunk: ChunkWriter,
  task: ImportTask,
): Promise<void> {
  const isStored = entry.compressionMethod === STORED_METHOD;
  if (!isStored && entry.compressionMethod !== DEFLATE_METHOD) {
    throw new ImportError(
      'corrupt_package',
      `ZIP compression method ${entry.compressionMethod} is unsupported.`,
    );
  }

  let outputBytes = 0;
  function createSizeError(): ImportError {
    return new ImportError(
      'corrupt_package',
      `The ZIP entry declares ${entry.sizeBytes} bytes, but produced ${outputBytes}.`,
    );
  }
  function writeBoundedChunk(chunk: Uint8Array): void {
    outputBytes += chunk.length;
    if (outputBytes > entry.sizeBytes) throw createSizeError();
    writeChunk(chunk);
  }

  const source = await openZipEntry(archive, entry);
  const pushInput = isStored ? writeBoundedChunk : createDecoder(Inflate, writeBoundedChunk);
  const chunkBytes = isStored ? STORED_CHUNK_BYTES : DEFLATE_CHUNK_BYTES;
  for (let offset = 0; offset < source.sizeBytes; offset += chunkBytes) {
    pushInput(await source.readRange(offset, chunkBytes), offset + chunkBytes >= source.sizeBytes);
    await task.yieldIfDue('reading', offset / source.sizeBytes);
  }
  if (outputBytes < entry.sizeBytes) throw createSizeError();
}

/** Allocates `entry.sizeBytes`, which the caller must have checked against a limit. */
export async function readZipEntry(
  archive: RandomAccessSource,
  entry: ZipEntry,
  task: ImportTask,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(entry.sizeBytes);
  let offset = 0;
  function appendChunk(chunk: Uint8Array): void {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  await streamZipEntry(archive, entry, appendChunk, task);
  return bytes;
}

/** Decodes the first frame of `source`, one block of at most 128 KiB at a time. */
export async function streamZstdFrame(
  source: RandomAccessSource,
  writeChunk: ChunkWriter,
  task: ImportTask,
): Promise<void> {
  const frameHeader = await readZstdFrameHeader(source);
  const pushInput = createDecoder(Decompress, writeChunk);
  let offset = 0;
  let isFinal = false;
  while (!isFinal) {
    const block = await readZstdBlockHeader(source, Math.max(offset, frameHeader.sizeBytes));
    isFinal = block.isLast;
    const endOffset = block.endOffset + (isFinal ? frameHeader.checksumSizeBytes : 0);
    pushInput(await readExactRange(source, offset, endOffset - offset), isFinal);
    offset = endOffset;
    await task.yieldIfDue('reading', offset / source.sizeBytes);
  }
}
