import type { PhotoPicker, PhotoResult } from '@/shared/device';
import { deviceStateStore } from './desk';

const WIDTH_PX = 856;
const HEIGHT_PX = 540;

function drawSamplePhoto(): string {
  const canvas = document.createElement('canvas');
  canvas.width = WIDTH_PX;
  canvas.height = HEIGHT_PX;
  const context = canvas.getContext('2d');
  if (context === null) throw new Error('canvas.getContext("2d") returned null.');
  context.fillStyle = '#E2E8F0';
  context.fillRect(0, 0, WIDTH_PX, HEIGHT_PX);
  context.fillStyle = '#475569';
  context.font = 'bold 140px sans-serif';
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.fillText('SAMPLE', WIDTH_PX / 2, HEIGHT_PX / 2);
  return canvas.toDataURL('image/jpeg').replace('data:image/jpeg;base64,', '');
}

function takeSamplePhoto(): Promise<PhotoResult> {
  if (deviceStateStore.getState().camera_permission === 'denied') {
    return Promise.resolve({ status: 'denied' });
  }
  return Promise.resolve({ status: 'picked', base64: drawSamplePhoto() });
}

/**
 * Returns `picker` with a camera that takes a placeholder photo marked SAMPLE. The device state
 * `has_pending_photo: true` stands for a photo taken while Android had killed the app, and
 * `camera_permission: 'denied'` for a refused system prompt.
 */
export function addSampleCamera(picker: PhotoPicker): PhotoPicker {
  return {
    ...picker,
    pickPhoto: (source) => (source === 'camera' ? takeSamplePhoto() : picker.pickPhoto(source)),
    recoverPhoto: () =>
      deviceStateStore.getState().has_pending_photo === true
        ? takeSamplePhoto()
        : picker.recoverPhoto(),
  };
}
