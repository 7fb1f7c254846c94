export interface SourceObserver<Data> {
  /** Data that the server has confirmed. */
  onData(data: Data): void;
  /** The source is no longer in sync with the server. */
  onOutOfSync(): void;
  /** The source has ended. */
  onError(error: unknown): void;
}

export interface SourceHandle {
  stop(): void;
  loadMore?(): void;
}

/** Starts listening to a document, a query or a paged list. */
export type LiveSource<Data> = (observer: SourceObserver<Data>) => SourceHandle;
