import { type BarcodeSettings, CameraView, Camera as ExpoCamera } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, ViewfinderProps } from '@/types/services/nutrition';
import { resizePhoto } from './resizePhoto';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

function Viewfinder({
  ref,
  isTorchOn,
  onBarcode,
  onReady,
  onFailure,
}: ViewfinderProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync();
      if (!picture) throw new Error('takePictureAsync returned no picture');
      return resizePhoto(picture);
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={onBarcode && BARCODE_SETTINGS}
      onBarcodeScanned={
        onBarcode && (({ data, type }) => onBarcode({ digits: data, isUpcE: type === 'upc_e' }))
      }
      onCameraReady={onReady}
      onMountError={onFailure}
    />
  );
}

export const camera: Camera = {
  hasPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  Viewfinder,
};
