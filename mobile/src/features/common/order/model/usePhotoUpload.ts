import type { OrderPhoto } from '@camelbell/domain';
import { useEffect, useState } from 'react';
import { useCall } from '@/shared/api';
import { useDevice, type PhotoSource } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { useToast } from '@/shared/ui';

/** A picked photo stays in `draft` until it is uploaded or discarded, so a failure loses nothing. */
export function usePhotoUpload(orderId: string, kind: OrderPhoto['kind']) {
  const { t } = useTranslation('order');
  const { photoPicker } = useDevice();
  const showToast = useToast();
  const { send, reset, isPending, errorMessage } = useCall('addOrderPhoto');
  const [draft, setDraft] = useState<string | null>(null);

  useEffect(() => {
    void photoPicker.recoverPhoto().then((result) => {
      if (result.status === 'picked') setDraft(result.base64);
    });
  }, [photoPicker]);

  async function pickPhoto(source: PhotoSource): Promise<void> {
    reset();
    const result = await photoPicker.pickPhoto(source);
    if (result.status === 'picked') setDraft(result.base64);
    else if (result.status !== 'cancelled') showToast(t(`photos.${result.status}`), 'danger');
  }

  async function uploadDraft(): Promise<void> {
    if (draft === null) return;
    const outcome = await send({ order_id: orderId, kind, photo: draft });
    if (outcome.ok) setDraft(null);
  }

  return {
    draft,
    pickPhoto,
    uploadDraft,
    discardDraft: () => setDraft(null),
    isPending,
    errorMessage,
  };
}
