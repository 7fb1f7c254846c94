import { getOtherRole, type Load, type Thread } from '@camelbell/domain';
import { useNow } from '@/shared/api';
import { joinFacts, useFormat } from '@/shared/format';
import { useAppNavigation } from '@/shared/navigation';
import { useRole } from '@/shared/session';
import { Screen, TopBar } from '@/shared/ui';
import { getThreadStatus } from '../lib/threadActions';
import { useMarkThreadRead } from '../model/useMarkThreadRead';
import { useThreadActions } from '../model/useThreadActions';
import { BookingFailureNotice } from './BookingFailureNotice';
import { ClosedThreadBar } from './ClosedThreadBar';
import { Composer } from './Composer';
import { LoadStrip } from './LoadStrip';
import { MessageList } from './MessageList';
import { ThreadOfferSheet } from './ThreadOfferSheet';

export function Conversation({ load, thread }: { load: Load; thread: Thread }) {
  const { formatPartyName, formatRating, formatTripCounts, formatTruckBody } = useFormat();
  const navigation = useAppNavigation();
  const role = useRole();
  const now = useNow();
  const threadActions = useThreadActions(load, now);
  useMarkThreadRead(thread);

  const otherParty = thread[getOtherRole(role)];
  const subtitle = joinFacts(
    otherParty.rating_count === 0 ? formatRating(otherParty) : `★ ${formatRating(otherParty)}`,
    role === 'shipper'
      ? formatTruckBody(thread.truck.truck_type, thread.truck.length_m)
      : formatTripCounts(otherParty),
  );

  return (
    <Screen
      scroll={false}
      testID="thread-screen"
      topBar={
        <TopBar
          title={formatPartyName(otherParty)}
          subtitle={subtitle}
          onBack={navigation.goBack}
        />
      }
      banner={
        <>
          <LoadStrip load={load} thread={thread} now={now} />
          <BookingFailureNotice
            failure={threadActions.bookingFailure}
            onDismiss={threadActions.dismissBookingFailure}
          />
        </>
      }
      bottomBar={
        getThreadStatus(thread, now) === 'closed' ? (
          <ClosedThreadBar />
        ) : (
          <Composer load={load} thread={thread} threadActions={threadActions} />
        )
      }
    >
      <MessageList load={load} thread={thread} now={now} />
      {threadActions.offerSheet && (
        <ThreadOfferSheet
          load={load}
          request={threadActions.offerSheet}
          onClose={threadActions.closeOfferSheet}
        />
      )}
    </Screen>
  );
}
