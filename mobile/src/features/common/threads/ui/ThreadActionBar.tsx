import type { Thread } from '@camelbell/domain';
import { useTranslation } from '@/shared/i18n';
import { Button, Row, type ButtonProps } from '@/shared/ui';
import type { ThreadAction } from '../lib/threadActions';
import type { ThreadActions } from '../model/useThreadActions';
import { OpenOrderButton } from './OpenOrderButton';

const ACTION_VARIANTS: Record<ThreadAction, ButtonProps['variant']> = {
  accept: 'primary',
  quote: 'primary',
  propose: 'primary',
  counter: 'secondary',
  revise: 'secondary',
  invite: 'secondary',
  decline: 'outline',
  withdraw: 'outline',
  declineInvitation: 'outline',
};

interface ThreadActionBarProps {
  thread: Thread;
  threadActions: ThreadActions;
}

export function ThreadActionBar({ thread, threadActions }: ThreadActionBarProps) {
  const { t } = useTranslation('offers');
  const { listActions, runAction, isDisabled, acceptingOfferId } = threadActions;
  const actions = listActions(thread);
  if (thread.order_id !== null) return <OpenOrderButton size="small" orderId={thread.order_id} />;
  if (actions.length === 0) return null;

  return (
    <Row align="stretch">
      {actions.map((action) => (
        <Button
          key={action}
          flex
          size="small"
          variant={ACTION_VARIANTS[action]}
          label={t(`action.${action}`)}
          loading={action === 'accept' && acceptingOfferId === thread.offer?.id}
          disabled={isDisabled}
          onPress={() => runAction(thread, action)}
        />
      ))}
    </Row>
  );
}
