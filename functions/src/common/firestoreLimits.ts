/** The largest card has 24 kB. A commit may write or delete 10 MiB of documents, and 4 MiB on the emulator. */
export const MAX_DOCUMENTS_PER_COMMIT = 170;
