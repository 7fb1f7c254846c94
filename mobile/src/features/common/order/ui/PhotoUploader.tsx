import type { OrderPhoto } from '@camelbell/domain';
import { useTranslation } from '@/shared/i18n';
import { Button, Dialog, ErrorNotice, Row } from '@/shared/ui';
import { usePhotoUpload } from '../model/usePhotoUpload';
import { JpegImage } from './JpegImage';

export function PhotoUploader({ orderId, kind }: { orderId: string; kind: OrderPhoto['kind'] }) {
  const { t } = useTranslation(['order', 'common']);
  const upload = usePhotoUpload(orderId, kind);

  const dialogActions = (
    <>
      <Button
        label={t('photos.add')}
        loading={upload.isPending}
        onPress={() => void upload.uploadDraft()}
      />
      <Button
        variant="outline"
        label={t('photos.discard')}
        disabled={upload.isPending}
        onPress={upload.discardDraft}
      />
    </>
  );

  return (
    <>
      <Row align="stretch">
        <Button
          flex
          variant="secondary"
          size="small"
          label={t('common:form.takePhoto')}
          disabled={upload.isPicking}
          onPress={() => void upload.pickPhoto('camera')}
        />
        <Button
          flex
          variant="outline"
          size="small"
          label={t('common:form.choosePhoto')}
          disabled={upload.isPicking}
          onPress={() => void upload.pickPhoto('gallery')}
        />
      </Row>
      <ErrorNotice message={upload.captureErrorMessage} />
      {upload.draft !== null && (
        <Dialog
          title={t('photos.confirmTitle')}
          body={t('photos.confirmBody')}
          onClose={upload.discardDraft}
          actions={dialogActions}
        >
          <ErrorNotice message={upload.errorMessage} />
          <JpegImage variant="preview" base64={upload.draft} label={t('photos.draft')} />
        </Dialog>
      )}
    </>
  );
}
