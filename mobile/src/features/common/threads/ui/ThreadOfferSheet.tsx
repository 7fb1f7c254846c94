import type { Load } from '@camelbell/domain';
import { useEffect } from 'react';
import { useThread } from '../model/useThread';
import type { OfferSheetRequest } from '../model/useThreadActions';
import { OfferSheet } from './OfferSheet';

interface ThreadOfferSheetProps {
  load: Load;
  request: OfferSheetRequest;
  onClose: () => void;
}

/** Listens to the thread itself, so the sheet outlasts the thread's removal from a list. */
export function ThreadOfferSheet({ load, request, onClose }: ThreadOfferSheetProps) {
  const { data: liveThread, isConfirmed } = useThread(load.id, request.thread.driver_id);
  const thread = isConfirmed && liveThread ? liveThread : request.thread;

  // The screen behind the sheet says why, and offers the payment if the other party accepted.
  const hasBargainingEnded = thread.status === 'booked' || thread.status === 'closed';
  useEffect(() => {
    if (hasBargainingEnded) onClose();
  }, [hasBargainingEnded, onClose]);

  return (
    <OfferSheet
      load={load}
      thread={thread}
      initialPriceCny={request.initialPriceCny}
      onSubmitPrice={request.onSubmitPrice}
      onClose={onClose}
    />
  );
}
