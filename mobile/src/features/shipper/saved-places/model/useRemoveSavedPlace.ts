import { collections, type SavedPlace } from '@camelbell/domain';
import { deleteOwnDocument, useAction, useErrorToast } from '@/shared/api';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { useUserId } from '@/shared/session';
import { useConfirm } from '@/shared/ui';

export function useRemoveSavedPlace(): (savedPlace: SavedPlace) => Promise<void> {
  const { t } = useTranslation(['savedPlaces', 'common']);
  const { formatAddress } = useFormat();
  const userId = useUserId();
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();
  const { send } = useAction((id: string) =>
    deleteOwnDocument(collections.savedPlaces(userId), id),
  );

  return async ({ id, place }) => {
    const isConfirmed = await confirm({
      title: t('remove.title'),
      body: formatAddress(place),
      confirmLabel: t('common:actions.remove'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const outcome = await send(id);
    if (!outcome.ok) showErrorToast(outcome.error);
  };
}
