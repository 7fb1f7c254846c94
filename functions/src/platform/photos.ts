import { defineCollection } from '@camelbell/domain';
import type { Transaction } from './transaction';

/** Server-only, and apart from the documents that refer to it, because it is large. */
export interface StoredPhoto {
  owner_id: string;
  /** The users who may fetch it. Staff may fetch any photo. */
  viewer_ids: string[];
  jpeg: Buffer;
}

export const photos = defineCollection<StoredPhoto>('photos');

export function savePhoto(
  tx: Transaction,
  photoId: string,
  jpegBase64: string,
  access: Omit<StoredPhoto, 'jpeg'>,
): void {
  tx.create(tx.doc(photos, photoId), { ...access, jpeg: Buffer.from(jpegBase64, 'base64') });
}
