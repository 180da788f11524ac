import type { Photo } from '@/types/services/nutrition';
import { SCENE_URIS } from './scenes';

const JPEG_SIGNATURE = new Uint8Array([0xff, 0xd8, 0xff]);
const OVERSIZED_BYTE_COUNT = 5 * 1024 * 1024;

/** "no-meal" and "scanner-outage" are the markers of the server's fake scanner. */
export const PHOTO_CONTENTS = [
  'meal',
  'no-meal',
  'scanner-outage',
  'not-an-image',
  'oversized',
] as const;
export type PhotoContent = (typeof PHOTO_CONTENTS)[number];

export function createFakePhoto(content: PhotoContent): Photo {
  const header = content === 'not-an-image' ? '' : JPEG_SIGNATURE;
  const body = content === 'oversized' ? new Uint8Array(OVERSIZED_BYTE_COUNT) : content;
  return {
    uri: content === 'meal' ? SCENE_URIS.plate : SCENE_URIS.packet,
    file: new Blob([header, body], { type: 'image/jpeg' }),
    deleteFile: () => undefined,
  };
}
