import { useTranslation } from '@/shared/i18n';
import { Notice } from '@/shared/ui';
import type { ThreadActions } from '../model/useThreadActions';

/** For a screen's banner slot. It stays until it is dismissed or the user accepts again. */
export function BookingFailureNotice({ threadActions }: { threadActions: ThreadActions }) {
  const { t } = useTranslation();
  if (threadActions.bookingFailure === null) return null;
  return (
    <Notice
      banner
      tone="danger"
      {...threadActions.bookingFailure}
      action={{ label: t('actions.close'), onPress: threadActions.dismissBookingFailure }}
      testID="booking-failure"
    />
  );
}
