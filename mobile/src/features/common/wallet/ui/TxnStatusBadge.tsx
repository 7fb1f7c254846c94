import type { WalletTxnStatus } from '@camelbell/domain';
import { useTranslation } from '@/shared/i18n';
import type { Tone } from '@/shared/theme';
import { Badge } from '@/shared/ui';

export const TXN_STATUS_TONES: Record<WalletTxnStatus, Tone> = {
  done: 'success',
  pending: 'progress',
  failed: 'danger',
};

export function TxnStatusBadge({ status }: { status: WalletTxnStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`walletTxnStatus.${status}`)} tone={TXN_STATUS_TONES[status]} />;
}
