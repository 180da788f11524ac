import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Camera, Photo, ViewfinderProps } from '@/types/services/nutrition';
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

interface CameraControls {
  isPermitted: boolean;
  isBroken: boolean;
  barcode: string;
  photoContent: (typeof PHOTO_CONTENTS)[number];
}

export interface FakeCamera extends Camera {
  controls: StoreApi<CameraControls>;
  /** Shows `digits` to the open viewfinder. */
  showBarcode(digits: string): void;
}

export function createFakePhoto(content: CameraControls['photoContent']): Photo {
  const header = content === 'not-an-image' ? '' : JPEG_SIGNATURE;
  const body = content === 'oversized' ? new Uint8Array(OVERSIZED_BYTE_COUNT) : content;
  return {
    uri: content === 'meal' ? SCENE_URIS.plate : SCENE_URIS.packet,
    file: new Blob([header, body], { type: 'image/jpeg' }),
    deleteFile: () => undefined,
  };
}

export function createFakeCamera(): FakeCamera {
  const controls = createStore<CameraControls>(() => ({
    isPermitted: true,
    isBroken: false,
    barcode: '0888849000418',
    photoContent: 'meal',
  }));
  const frames = createStore(() => ({ digits: '', isUpcE: false }));

  function Viewfinder({
    ref,
    isTorchOn,
    onBarcode,
    onReady,
    onFailure,
  }: ViewfinderProps): ReactElement {
    useImperativeHandle(ref, () => ({
      takePhoto: async () => createFakePhoto(controls.getState().photoContent),
    }));
    const reportStart = useEffectEvent(() =>
      controls.getState().isBroken ? onFailure() : onReady?.(),
    );
    useEffect(() => void reportStart(), []);
    useEffect(() => onBarcode && frames.subscribe((barcode) => onBarcode(barcode)), [onBarcode]);
    return (
      <img
        alt=""
        src={onBarcode ? SCENE_URIS.packet : SCENE_URIS.plate}
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          objectFit: 'cover',
          filter: isTorchOn ? 'brightness(1.3)' : undefined,
        }}
      />
    );
  }

  const hasPermission = async (): Promise<boolean> => controls.getState().isPermitted;
  return {
    controls,
    hasPermission,
    requestPermission: hasPermission,
    showBarcode: (digits) => frames.setState({ digits }),
    Viewfinder,
  };
}
