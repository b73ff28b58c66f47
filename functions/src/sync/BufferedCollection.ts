import {
  type CollectionReference,
  type DocumentData,
  type DocumentSnapshot,
  FieldValue,
  type Transaction,
} from 'firebase-admin/firestore';

import { splitIntoChunks } from '@/domain/splitIntoChunks';

const MAX_IN_FILTER_VALUES = 30;

/** The documents of one collection that a transaction has read, and its changes to them until `flushWrites`. */
export class BufferedCollection<Document extends DocumentData> {
  private readonly documents = new Map<string, Document>();
  private readonly changedIds = new Set<string>();

  constructor(
    private readonly transaction: Transaction,
    private readonly collection: CollectionReference,
    private readonly decode: (data: DocumentData) => Document = (data) => data as Document,
    private readonly encode: (document: Document) => DocumentData = (document) => document,
  ) {}

  async loadByIds(ids: readonly string[]): Promise<void> {
    if (ids.length === 0) return;
    const references = [...new Set(ids)].map((id) => this.collection.doc(id));
    this.addSnapshots(await this.transaction.getAll(...references));
  }

  async loadByField(fieldName: string, values: readonly string[]): Promise<void> {
    for (const chunk of splitIntoChunks([...new Set(values)], MAX_IN_FILTER_VALUES)) {
      const { docs } = await this.transaction.get(this.collection.where(fieldName, 'in', chunk));
      this.addSnapshots(docs);
    }
  }

  getDocument(id: string): Document | undefined {
    return this.documents.get(id);
  }

  listDocuments(): Document[] {
    return [...this.documents.values()];
  }

  setDocument(id: string, document: Document): void {
    if (document !== this.documents.get(id)) this.changedIds.add(id);
    this.documents.set(id, document);
  }

  deleteDocument(id: string): void {
    if (this.documents.delete(id)) this.changedIds.add(id);
  }

  /** Returns the number of writes. */
  flushWrites(): number {
    for (const id of this.changedIds) {
      const reference = this.collection.doc(id);
      const document = this.documents.get(id);
      if (!document) this.transaction.delete(reference);
      else
        this.transaction.set(reference, {
          ...this.encode(document),
          committedAt: FieldValue.serverTimestamp(),
        });
    }
    return this.changedIds.size;
  }

  private addSnapshots(snapshots: readonly DocumentSnapshot[]): void {
    for (const snapshot of snapshots) {
      const data = snapshot.data();
      if (data) this.documents.set(snapshot.id, this.decode(data));
    }
  }
}
