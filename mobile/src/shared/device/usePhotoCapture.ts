import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from '../i18n';
import { createUserStore, tryFlushStorage } from '../storage';
import { useDevice } from './context';
import type { PhotoResult, PhotoSource } from './types';

/** The target that waits for the camera, during which Android may kill the app. */
const captureStore = createUserStore<{ target: string | null }>({
  name: 'photoCapture',
  version: 1,
  initialState: { target: null },
});

export function getInterruptedCaptureTarget(): string | null {
  return captureStore.getState().target;
}

/**
 * Calls `onPhoto` with each picked photo, and with one taken for `target` before a restart.
 * @param target Names what the photo is for, so that a recovered photo reaches nothing else.
 */
export function usePhotoCapture(target: string, onPhoto: (base64: string) => void) {
  const { t } = useTranslation();
  const { photoPicker } = useDevice();
  const [status, setStatus] = useState<PhotoResult['status'] | 'idle' | 'picking'>('idle');

  function handleResult(result: PhotoResult): void {
    captureStore.setState({ target: null });
    setStatus(result.status);
    if (result.status === 'picked') onPhoto(result.base64);
  }

  const handleRecoveredResult = useEffectEvent(handleResult);
  useEffect(() => {
    if (getInterruptedCaptureTarget() !== target) return;
    void photoPicker.recoverPhoto().then((result) => handleRecoveredResult(result));
  }, [photoPicker, target]);

  async function pickPhoto(source: PhotoSource): Promise<void> {
    setStatus('picking');
    captureStore.setState({ target });
    // Also waits for a form's draft.
    await tryFlushStorage();
    handleResult(await photoPicker.pickPhoto(source));
  }

  return {
    pickPhoto,
    isPicking: status === 'picking',
    captureErrorMessage:
      status === 'denied' || status === 'failed' ? t(`form.photoFailure.${status}`) : null,
  };
}
