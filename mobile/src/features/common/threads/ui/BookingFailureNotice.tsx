import { useTranslation } from '@/shared/i18n';
import { Notice } from '@/shared/ui';
import type { BookingFailure } from '../model/useBookingResult';

interface BookingFailureNoticeProps {
  failure: BookingFailure | null;
  onDismiss: () => void;
}

/** For a screen's banner slot. It stays until it is dismissed or the user accepts again. */
export function BookingFailureNotice({ failure, onDismiss }: BookingFailureNoticeProps) {
  const { t } = useTranslation();
  if (failure === null) return null;
  return (
    <Notice
      banner
      tone="danger"
      {...failure}
      action={{ label: t('actions.close'), onPress: onDismiss }}
      testID="booking-failure"
    />
  );
}
