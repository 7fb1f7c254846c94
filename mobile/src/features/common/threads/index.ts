export { useConfirmPartLoad } from './model/useConfirmPartLoad';
export { useDealRows } from './model/useDealRows';
export { useThread } from './model/useThread';
export { MessagesButton } from './ui/MessagesButton';
export { OfferSheet } from './ui/OfferSheet';
