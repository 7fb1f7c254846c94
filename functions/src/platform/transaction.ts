import type {
  Firestore,
  Transaction as FirestoreTransaction,
  Query,
} from 'firebase-admin/firestore';
import { FieldValue } from 'firebase-admin/firestore';
import type { Documents, Ref } from './reader';
import { Reader } from './reader';

type NumericField<Document> = {
  [Field in keyof Document & string]: Document[Field] extends number ? Field : never;
}[keyof Document & string];

/**
 * A unit of work over a Firestore transaction. Firestore requires all reads before the first
 * write, so writes are buffered until `flush`. Each document is read once and written once, and a
 * read sees the buffered write. That lets one handler compose steps from several modules.
 */
export class Transaction extends Reader {
  private readonly documentsByPath = new Map<string, unknown>();
  private readonly writesByPath = new Map<string, () => void>();
  private readonly createdPaths = new Set<string>();
  private readonly increments: (() => void)[] = [];

  constructor(
    firestore: Firestore,
    private readonly transaction: FirestoreTransaction,
  ) {
    super(firestore);
  }

  /** Reads documents that later steps need, so that they share one round trip. */
  async prefetch(refs: readonly Ref[]): Promise<void> {
    const uniqueRefs = new Map(refs.map((ref) => [ref.path, ref])).values();
    const unreadRefs = [...uniqueRefs].filter((ref) => !this.documentsByPath.has(ref.path));
    if (unreadRefs.length === 0) return;
    for (const snapshot of await this.transaction.getAll(...unreadRefs)) {
      this.cacheDocument(snapshot.ref, snapshot.data() ?? null);
    }
  }

  async getAll<const Refs extends readonly Ref[]>(refs: Refs): Promise<Documents<Refs>> {
    await this.prefetch(refs);
    return refs.map((ref) => this.documentsByPath.get(ref.path)) as Documents<Refs>;
  }

  /** The query matches stored documents; a match that has a buffered write is returned with it. */
  async list<Document>(query: Query<Document>): Promise<Document[]> {
    const { docs } = await this.transaction.get(query);
    for (const snapshot of docs) this.cacheDocument(snapshot.ref, snapshot.data());
    const documents = await this.getAll(docs.map((snapshot) => snapshot.ref));
    return documents.filter((document) => document !== null);
  }

  set<Document>(ref: Ref<Document>, document: NoInfer<Document>): void {
    if (this.createdPaths.has(ref.path)) this.create(ref, document);
    else this.bufferWrite(ref, document, () => this.transaction.set(ref, document));
  }

  /** Fails the commit if the document exists. */
  create<Document>(ref: Ref<Document>, document: NoInfer<Document>): void {
    this.createdPaths.add(ref.path);
    this.bufferWrite(ref, document, () => this.transaction.create(ref, document));
  }

  delete(ref: Ref): void {
    this.bufferWrite(ref, null, () => this.transaction.delete(ref));
  }

  /** Adds to a counter without reading it, after all other writes. Creates a missing document. */
  increment<Document>(ref: Ref<Document>, field: NumericField<Document>, delta: number): void {
    const fields = { [field]: FieldValue.increment(delta) };
    this.increments.push(() => this.transaction.set(ref as Ref, fields, { merge: true }));
  }

  flush(): void {
    for (const write of [...this.writesByPath.values(), ...this.increments]) write();
  }

  private cacheDocument(ref: Ref, document: unknown): void {
    if (!this.documentsByPath.has(ref.path)) this.documentsByPath.set(ref.path, document);
  }

  private bufferWrite(ref: Ref, document: unknown, write: () => void): void {
    this.documentsByPath.set(ref.path, document);
    this.writesByPath.set(ref.path, write);
  }
}
