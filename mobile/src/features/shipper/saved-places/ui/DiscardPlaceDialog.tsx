import { useTranslation } from '@/shared/i18n';
import { Button, Dialog } from '@/shared/ui';

interface DiscardPlaceDialogProps {
  onDiscard: () => void;
  onClose: () => void;
}

/** Rendered inside the picker's modal, which covers the dialog of `useConfirm`. */
export function DiscardPlaceDialog({ onDiscard, onClose }: DiscardPlaceDialogProps) {
  const { t } = useTranslation('savedPlaces');
  const actions = (
    <>
      <Button variant="danger" label={t('discard.confirm')} onPress={onDiscard} />
      <Button variant="outline" label={t('discard.cancel')} onPress={onClose} />
    </>
  );
  return <Dialog visible title={t('discard.title')} onClose={onClose} actions={actions} />;
}
