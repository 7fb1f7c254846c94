import type { ActionOutcome, ActionState } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { useConfirm } from '@/shared/ui';

/**
 * Wraps `action.send`. After a `schedule_conflict` refusal it asks the driver, and either sends
 * again with `allow_schedule_conflict` or resolves to null.
 */
export function useScheduleConflictPrompt<
  Input extends { allow_schedule_conflict?: boolean },
  Result,
>(action: ActionState<Input, Result>) {
  const { t } = useTranslation('offers');
  const confirm = useConfirm();

  return async (input: Input): Promise<ActionOutcome<Result> | null> => {
    const outcome = await action.send(input);
    if (outcome.ok || outcome.error.refusal?.code !== 'schedule_conflict') return outcome;

    action.reset();
    const isConfirmed = await confirm({
      title: t('partLoad.title'),
      body: t('partLoad.body'),
      confirmLabel: t('partLoad.confirm'),
    });
    return isConfirmed ? action.send({ ...input, allow_schedule_conflict: true }) : null;
  };
}
