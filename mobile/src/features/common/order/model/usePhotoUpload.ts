import type { OrderPhoto } from '@camelbell/domain';
import { useState } from 'react';
import { useCall } from '@/shared/api';
import { usePhotoCapture } from '@/shared/device';

/** A picked photo stays in `draft` until it is uploaded or discarded, so a failure loses nothing. */
export function usePhotoUpload(orderId: string, kind: OrderPhoto['kind']) {
  const { send, reset, isPending, errorMessage } = useCall('addOrderPhoto');
  const [draft, setDraft] = useState<string | null>(null);
  const capture = usePhotoCapture(`${kind}/${orderId}`, setDraft);

  async function uploadDraft(): Promise<void> {
    if (draft === null) return;
    const outcome = await send({ order_id: orderId, kind, photo: draft });
    if (outcome.ok) setDraft(null);
  }

  function discardDraft(): void {
    if (isPending) return;
    setDraft(null);
    reset();
  }

  return { ...capture, draft, uploadDraft, discardDraft, isPending, errorMessage };
}
