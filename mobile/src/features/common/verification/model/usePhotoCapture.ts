import { useEffect, useEffectEvent, useState } from 'react';
import { useDevice, type PhotoResult, type PhotoSource } from '@/shared/device';
import { flushStorage } from '@/shared/storage';
import { getInterruptedCaptureRoute, setCaptureRoute, type CaptureRoute } from './captureStore';

/** Calls `onPhoto` with each picked photo, and with one that `route` took before a restart. */
export function usePhotoCapture(route: CaptureRoute, onPhoto: (base64: string) => void) {
  const { photoPicker } = useDevice();
  const [status, setStatus] = useState<PhotoResult['status'] | 'idle' | 'picking'>('idle');

  function handleResult(result: PhotoResult): void {
    setCaptureRoute(null);
    setStatus(result.status);
    if (result.status === 'picked') onPhoto(result.base64);
  }

  const handleRecoveredResult = useEffectEvent(handleResult);
  useEffect(() => {
    if (getInterruptedCaptureRoute() !== route) return;
    void photoPicker.recoverPhoto().then((result) => handleRecoveredResult(result));
  }, [photoPicker, route]);

  async function pickPhoto(source: PhotoSource): Promise<void> {
    setStatus('picking');
    setCaptureRoute(route);
    // Also waits for the form's draft. Full device storage must not block the camera.
    await Promise.allSettled([flushStorage()]);
    handleResult(await photoPicker.pickPhoto(source));
  }

  return {
    pickPhoto,
    isPicking: status === 'picking',
    failure: status === 'denied' || status === 'failed' ? status : null,
  };
}
