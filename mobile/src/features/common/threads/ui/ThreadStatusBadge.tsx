import { getOtherRole, type Thread, type ThreadStatus } from '@camelbell/domain';
import { useTranslation } from '@/shared/i18n';
import { useRole } from '@/shared/session';
import type { Tone } from '@/shared/theme';
import { Badge } from '@/shared/ui';
import { getThreadStatus, isTurnOf } from '../lib/threadActions';

const STATUS_TONES: Record<ThreadStatus, Tone> = {
  invited: 'info',
  negotiating: 'info',
  idle: 'neutral',
  booked: 'success',
  closed: 'neutral',
};

export function ThreadStatusBadge({ thread, now }: { thread: Thread; now: number }) {
  const { t } = useTranslation(['threads', 'common']);
  const role = useRole();
  const status = getThreadStatus(thread, now);
  if (isTurnOf(thread, role, now)) return <Badge tone="warning" label={t('turn.own')} />;

  const label =
    status === 'negotiating' ? t(`turn.${getOtherRole(role)}`) : t(`common:threadStatus.${status}`);
  return <Badge tone={STATUS_TONES[status]} label={label} />;
}
