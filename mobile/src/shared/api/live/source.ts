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
  /** Limits a list's updates to the rows near `rowIds`. With none, every row is updated. */
  setVisibleRowIds?(rowIds: string[]): void;
}

/** Starts listening to a document, a query or a paged list. */
export type LiveSource<Data> = (observer: SourceObserver<Data>) => SourceHandle;
