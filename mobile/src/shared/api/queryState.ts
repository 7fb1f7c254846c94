import type { ApiError } from './apiError';

interface QueryStateFields {
  /** Why the state is `failed` or `stale`; otherwise null. */
  error: ApiError | null;
  /** False while `data` is a saved copy that the server has not confirmed yet. */
  isConfirmed: boolean;
  retry: () => void;
}

/**
 * The result of every read.
 * - `loading`: no data yet. Also the state of a disabled query.
 * - `failed`: no data, and the server cannot be read.
 * - `ready`: current data, or saved data while the server's answer is on its way.
 * - `stale`: saved data, and the server cannot be read.
 */
export type QueryState<Data> = QueryStateFields &
  (
    | { status: 'loading'; data: undefined }
    | { status: 'failed'; data: undefined }
    | { status: 'ready'; data: Data }
    | { status: 'stale'; data: Data }
  );

export function toQueryState<Data>(
  data: Data | undefined,
  { error, isConfirmed, retry }: QueryStateFields,
): QueryState<Data> {
  const fields = { error, isConfirmed: isConfirmed && error === null, retry };
  return data === undefined
    ? { ...fields, status: error === null ? 'loading' : 'failed', data: undefined }
    : { ...fields, status: error === null ? 'ready' : 'stale', data };
}

/** Transforms the data of `state` and keeps its status. */
export function mapQueryState<Data, Mapped>(
  state: QueryState<Data>,
  mapData: (data: Data) => Mapped,
): QueryState<Mapped> {
  return toQueryState(state.data === undefined ? undefined : mapData(state.data), state);
}

/** The result has data only once all of `states` do, and is stale if any of them is. */
export function combineQueryStates<Data>(
  states: [QueryState<unknown>, ...QueryState<unknown>[]],
  getData: () => Data,
): QueryState<Data> {
  const leastReadyState =
    states.find(({ data }) => data === undefined) ??
    states.find(({ status }) => status === 'stale') ??
    states[0];
  return mapQueryState(leastReadyState, getData);
}

/** False while cached data could still be replaced by the server's first answer. */
export function isQuerySettled(state: QueryState<unknown>): boolean {
  return state.isConfirmed || state.error !== null;
}

/** For a document that is known to exist, whose creation the listener may not have reported yet. */
export function treatMissingAsLoading<Data>(state: QueryState<Data | null>): QueryState<Data> {
  return toQueryState(state.data ?? undefined, state);
}
