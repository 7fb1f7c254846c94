import fs from 'node:fs';
import path from 'node:path';

export const SAMPLE_PHOTO_PATH = path.join(__dirname, 'sample-photo.jpg');

/** A placeholder JPEG marked SAMPLE, in base64. */
export const SAMPLE_PHOTO = fs.readFileSync(SAMPLE_PHOTO_PATH, 'base64');
