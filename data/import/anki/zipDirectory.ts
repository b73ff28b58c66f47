import type { RandomAccessSource } from '@/services/documentPicker';

import { ImportError } from '../ImportError';
import type { ImportTask } from '../ImportTask';

// fflate's ZIP readers need every byte of an archive, so the central directory is read here by offset.
// Record layouts: PKWARE's ZIP specification (APPNOTE.TXT).

export interface ZipEntry {
  readonly compressionMethod: number;
  readonly compressedSizeBytes: number;
  readonly sizeBytes: number;
  readonly localHeaderOffset: number;
}

interface RecordType {
  readonly name: string;
  readonly signature: number;
  readonly sizeBytes: number;
}

const LOCAL_HEADER: RecordType = { name: 'local header', signature: 0x04034b50, sizeBytes: 30 };
const DIRECTORY_HEADER: RecordType = { name: 'directory header', signature: 0x02014b50, sizeBytes: 46 };
const END_RECORD: RecordType = { name: 'end record', signature: 0x06054b50, sizeBytes: 22 };
const ZIP64_END_RECORD: RecordType = { name: 'ZIP64 end record', signature: 0x06064b50, sizeBytes: 56 };
const ZIP64_LOCATOR: RecordType = { name: 'ZIP64 locator', signature: 0x07064b50, sizeBytes: 20 };
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_SENTINEL = 0xffffffff;
const MAX_COMMENT_BYTES = 0xffff;
/** Enough for about 600,000 media files. */
const MAX_DIRECTORY_BYTES = 32 * 1024 ** 2;

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

function hasRecord(view: DataView, offset: number, type: RecordType): boolean {
  return (
    offset >= 0 &&
    offset + type.sizeBytes <= view.byteLength &&
    view.getUint32(offset, true) === type.signature
  );
}

function assertRecord(view: DataView, offset: number, type: RecordType): void {
  if (!hasRecord(view, offset, type)) {
    throw new ImportError('corrupt_package', `The ZIP archive has no valid ${type.name}.`);
  }
}

/** Reads exactly `length` bytes. A range outside the source means that the archive is truncated. */
export async function readExactRange(
  source: RandomAccessSource,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  if (offset < 0 || offset + length > source.sizeBytes) {
    throw new ImportError(
      'corrupt_package',
      `Expected ${length} bytes at offset ${offset}, but the data has ${source.sizeBytes} bytes.`,
    );
  }
  return source.readRange(offset, length);
}

async function readRecord(source: RandomAccessSource, offset: number, type: RecordType): Promise<DataView> {
  const view = createView(await readExactRange(source, offset, type.sizeBytes));
  assertRecord(view, 0, type);
  return view;
}

async function readDirectoryBytes(source: RandomAccessSource): Promise<Uint8Array> {
  const tailOffset = Math.max(0, source.sizeBytes - END_RECORD.sizeBytes - MAX_COMMENT_BYTES);
  const tail = createView(await source.readRange(tailOffset, source.sizeBytes - tailOffset));
  let endOffset = tail.byteLength - END_RECORD.sizeBytes;
  while (endOffset > 0 && !hasRecord(tail, endOffset, END_RECORD)) endOffset -= 1;
  assertRecord(tail, endOffset, END_RECORD);

  let sizeBytes = tail.getUint32(endOffset + 12, true);
  let offset = tail.getUint32(endOffset + 16, true);
  if (sizeBytes === ZIP64_SENTINEL || offset === ZIP64_SENTINEL) {
    const locator = await readRecord(source, tailOffset + endOffset - ZIP64_LOCATOR.sizeBytes, ZIP64_LOCATOR);
    const endRecord = await readRecord(source, getUint64(locator, 8), ZIP64_END_RECORD);
    sizeBytes = getUint64(endRecord, 40);
    offset = getUint64(endRecord, 48);
  }
  if (sizeBytes > MAX_DIRECTORY_BYTES) {
    throw new ImportError(
      'package_too_large',
      `The ZIP directory must be at most ${MAX_DIRECTORY_BYTES} bytes, received ${sizeBytes}.`,
    );
  }
  return readExactRange(source, offset, sizeBytes);
}

function parseZip64Values(extraFields: DataView): number[] {
  for (let offset = 0; offset + 4 <= extraFields.byteLength;) {
    const sizeBytes = Math.min(extraFields.getUint16(offset + 2, true), extraFields.byteLength - offset - 4);
    if (extraFields.getUint16(offset, true) === ZIP64_EXTRA_FIELD_ID) {
      const valueCount = Math.floor(sizeBytes / 8);
      return Array.from({ length: valueCount }, (_, index) => getUint64(extraFields, offset + 4 + index * 8));
    }
    offset += 4 + sizeBytes;
  }
  return [];
}

function parseEntry(header: DataView, extraFields: DataView): ZipEntry {
  // The ZIP64 extra field holds, in this order, only the values whose header field is the sentinel.
  const zip64Values = parseZip64Values(extraFields);
  const [sizeBytes, compressedSizeBytes, localHeaderOffset] = [24, 20, 42]
    .map((fieldOffset) => header.getUint32(fieldOffset, true))
    .map((value) => (value === ZIP64_SENTINEL ? (zip64Values.shift() ?? value) : value));
  return { compressionMethod: header.getUint16(10, true), sizeBytes, compressedSizeBytes, localHeaderOffset };
}

export async function isZipArchive(source: RandomAccessSource): Promise<boolean> {
  if (source.sizeBytes < LOCAL_HEADER.sizeBytes) return false;
  return hasRecord(createView(await source.readRange(0, LOCAL_HEADER.sizeBytes)), 0, LOCAL_HEADER);
}

/** Returns the entries whose ASCII name is in `entryNames`, without reading any entry's data. */
export async function findZipEntries(
  source: RandomAccessSource,
  entryNames: readonly string[],
  task: ImportTask,
): Promise<Map<string, ZipEntry>> {
  const bytes = await readDirectoryBytes(source);
  const view = createView(bytes);
  const decoder = new TextDecoder();
  const entries = new Map<string, ZipEntry>();
  for (let offset = 0; offset < bytes.length;) {
    assertRecord(view, offset, DIRECTORY_HEADER);
    const nameOffset = offset + DIRECTORY_HEADER.sizeBytes;
    const extraOffset = nameOffset + view.getUint16(offset + 28, true);
    const commentOffset = extraOffset + view.getUint16(offset + 30, true);
    const name = decoder.decode(bytes.subarray(nameOffset, extraOffset));
    if (entryNames.includes(name)) {
      const header = createView(bytes.subarray(offset, nameOffset));
      entries.set(name, parseEntry(header, createView(bytes.subarray(extraOffset, commentOffset))));
    }
    offset = commentOffset + view.getUint16(offset + 32, true);
    if (task.isYieldDue()) await task.yieldIfDue('reading', 0);
  }
  return entries;
}

/** Returns a source over the entry's data as it is stored in the archive, still compressed. */
export async function openZipEntry(source: RandomAccessSource, entry: ZipEntry): Promise<RandomAccessSource> {
  const header = await readRecord(source, entry.localHeaderOffset, LOCAL_HEADER);
  const dataOffset =
    entry.localHeaderOffset +
    LOCAL_HEADER.sizeBytes +
    header.getUint16(26, true) +
    header.getUint16(28, true);
  return {
    sizeBytes: entry.compressedSizeBytes,
    readRange: (offset, length) =>
      readExactRange(source, dataOffset + offset, Math.min(length, entry.compressedSizeBytes - offset)),
  };
}
