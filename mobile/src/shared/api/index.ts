export { ApiError, isCreatedByUnansweredCall, toApiError } from './apiError';
export { call, callSignIn } from './calls/call';
export { useAction, type ActionOutcome, type ActionState } from './calls/useAction';
export { useCall } from './calls/useCall';
export { useCallQuery } from './calls/useCallQuery';
export { useLostReplyRecovery } from './calls/useLostReplyRecovery';
export { getNow, setClockOffset, toServerTime } from './clock';
export type { FirebaseServices } from './firebaseServices';
export { fetchCount, useCount } from './live/useCount';
export { mapListState, useLiveList, type ListState } from './live/useLiveList';
export { useLiveDocument, useLiveQuery } from './live/useLiveQuery';
export { useIsOffline } from './network';
export { deleteOwnDocument, setOwnDocument } from './ownDocuments';
export {
  combineQueryStates,
  isQuerySettled,
  mapQueryState,
  treatMissingAsLoading,
  type QueryState,
} from './queryState';
export { useConnectivity } from './ui/Connectivity';
export { LiveList } from './ui/LiveList';
export { QueryFallbackScreen } from './ui/QueryFallbackScreen';
export { QueryFailure, QueryView, StaleNotice } from './ui/QueryView';
export { useErrorMessage } from './useErrorMessage';
export { useErrorToast } from './useErrorToast';
export { useFetchedState } from './useFetchedState';
export { useNow } from './useNow';
