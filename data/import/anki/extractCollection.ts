import type { RandomAccessSource } from '@/services/documentPicker';

import { createMemorySource } from '../createMemorySource';
import { ImportError } from '../ImportError';
import { assertImportLimit } from '../importLimits';
import type { ImportTask } from '../ImportTask';
import {
  type ChunkWriter,
  readZipEntry,
  STORED_METHOD,
  streamZipEntry,
  streamZstdFrame,
} from './decompression';
import { readIntegerField } from './protobuf';
import { findZipEntries, openZipEntry, type ZipEntry } from './zipDirectory';

const ZSTD_COLLECTION_NAME = 'collection.anki21b';
/** Newest first: versions 2 and 3 also contain a collection.anki2 whose only note asks the user to update. */
const COLLECTION_NAMES = [ZSTD_COLLECTION_NAME, 'collection.anki21', 'collection.anki2'];
const METADATA_NAME = 'meta';
const METADATA_VERSION_FIELD = 1;
const MAX_METADATA_BYTES = 64 * 1024;
const LATEST_PACKAGE_VERSION = 3;
const SQLITE_SIGNATURE = 'SQLite format 3\0';
const SQLITE_HEADER_BYTES = 100;

async function assertSupportedVersion(
  archive: RandomAccessSource,
  metadataEntry: ZipEntry,
  task: ImportTask,
): Promise<void> {
  if (metadataEntry.sizeBytes > MAX_METADATA_BYTES) {
    throw new ImportError(
      'corrupt_package',
      `The meta entry must be at most ${MAX_METADATA_BYTES} bytes, received ${metadataEntry.sizeBytes}.`,
    );
  }
  const version = readIntegerField(await readZipEntry(archive, metadataEntry, task), METADATA_VERSION_FIELD);
  if (version > LATEST_PACKAGE_VERSION) {
    throw new ImportError(
      'unsupported_package_version',
      `The package version must be at most ${LATEST_PACKAGE_VERSION}, received ${version}.`,
    );
  }
}

/** Returns null if the header has no valid page count. Layout: SQLite's file format, section 1.3. */
function getDeclaredDatabaseSize(firstChunk: Uint8Array): number | null {
  const signature = String.fromCharCode(...firstChunk.subarray(0, SQLITE_SIGNATURE.length));
  if (firstChunk.length < SQLITE_HEADER_BYTES || signature !== SQLITE_SIGNATURE) {
    throw new ImportError('corrupt_package', 'The collection is not a SQLite database.');
  }
  const header = new DataView(firstChunk.buffer, firstChunk.byteOffset, SQLITE_HEADER_BYTES);
  const pageBytes = header.getUint16(16) === 1 ? 65_536 : header.getUint16(16);
  const pageCount = header.getUint32(28);
  const isPageCountValid = pageCount > 0 && header.getUint32(24) === header.getUint32(92);
  return isPageCountValid ? pageBytes * pageCount : null;
}

/** Stops a decompression bomb at its first chunk, at the end of its database or, at the latest, at the limit. */
function createBoundedWriter(writeChunk: ChunkWriter): ChunkWriter {
  let declaredBytes: number | null = null;
  let outputBytes = 0;
  return (chunk) => {
    if (outputBytes === 0) declaredBytes = getDeclaredDatabaseSize(chunk);
    outputBytes += chunk.length;
    assertImportLimit('collection_too_large', declaredBytes ?? outputBytes);
    if (declaredBytes !== null && outputBytes > declaredBytes) {
      throw new ImportError(
        'corrupt_package',
        `The collection continues past its declared ${declaredBytes} bytes.`,
      );
    }
    writeChunk(chunk);
  };
}

/** Streams the SQLite database of an Anki package to `writeChunk`. Media entries are never read. */
export async function extractCollection(
  archive: RandomAccessSource,
  writeChunk: ChunkWriter,
  task: ImportTask,
): Promise<void> {
  const entries = await findZipEntries(archive, [METADATA_NAME, ...COLLECTION_NAMES], task);
  const metadataEntry = entries.get(METADATA_NAME);
  if (metadataEntry) await assertSupportedVersion(archive, metadataEntry, task);

  const entry = COLLECTION_NAMES.map((name) => entries.get(name)).find(Boolean);
  if (!entry) {
    throw new ImportError(
      'unsupported_archive',
      'The archive contains no Anki collection. Save a spreadsheet as CSV in UTF-8 first.',
    );
  }
  assertImportLimit('collection_too_large', entry.sizeBytes);

  const writeBoundedChunk = createBoundedWriter(writeChunk);
  if (!entries.has(ZSTD_COLLECTION_NAME)) return streamZipEntry(archive, entry, writeBoundedChunk, task);

  // Anki stores the frame as it is. A package that another tool has zipped again has it deflated.
  const frame =
    entry.compressionMethod === STORED_METHOD
      ? await openZipEntry(archive, entry)
      : createMemorySource(await readZipEntry(archive, entry, task));
  return streamZstdFrame(frame, writeBoundedChunk, task);
}
