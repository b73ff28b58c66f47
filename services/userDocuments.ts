export type UserDocument = Readonly<Record<string, unknown>> & { readonly id: string };

export interface UserDocumentPage {
  readonly documents: readonly UserDocument[];
  /** Null after the last page. */
  readonly nextCursor: string | null;
}

/** Reads a user's documents as the server stores them, for the data export. */
export interface UserDocuments {
  /** `collectionPath` is relative to the user's document. A failed read rejects with a BackendError. */
  listDocuments(userId: string, collectionPath: string, cursor: string | null): Promise<UserDocumentPage>;
}
