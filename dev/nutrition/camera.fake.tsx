import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Camera, ViewfinderProps } from '@/types/services/nutrition';
import { createFakePhoto, type PhotoContent } from './photo.fake';
import { SCENE_URIS } from './scenes';

interface CameraControls {
  isPermitted: boolean;
  isBroken: boolean;
  barcode: string;
  photoContent: PhotoContent;
}

export interface FakeCamera extends Camera {
  controls: StoreApi<CameraControls>;
  /** Shows `digits` to the open viewfinder. */
  showBarcode(digits: string): void;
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
