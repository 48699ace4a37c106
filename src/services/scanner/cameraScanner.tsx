import { Camera, CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { Platform, StyleSheet } from 'react-native';

import { signal } from '@/shared/utils/signal';

import type { ScannedCode, Scanner, ViewfinderProps } from './types';

// Android reports an EAN-13 that starts with 0 as a UPC-A.
const SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'itf14', 'code128', 'datamatrix', 'qr'] };

// About twice the size. iOS raises its largest zoom to this power, and Android multiplies its own by it.
const closeZoom = () => (Platform.OS === 'ios' ? 0.15 : 0.25);

const seen = signal<ScannedCode>();

// One handler for good: the web keeps the first that it gets, and Android restarts the camera when it is taken away.
function report({ type, raw, data }: BarcodeScanningResult): void {
  // Android's `data` is display text that can lose the GS1 separator, and it writes a missing value as "null".
  const text = [raw, data].find((value) => value && value !== 'null');
  // A glance across part of an ITF symbol reads as a shorter one.
  if (text && (type !== 'itf14' || text.length === 14)) seen.send({ type, text });
}

function Viewfinder({ torch, zoomed, onReady, onFault }: ViewfinderProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      zoom={zoomed ? closeZoom() : 0}
      barcodeScannerSettings={SETTINGS}
      onBarcodeScanned={report}
      onCameraReady={onReady}
      onMountError={({ message }) => onFault(message)}
    />
  );
}

export const cameraScanner: Scanner = {
  async isAllowed(ask) {
    const { granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
    return granted || (ask && canAskAgain && (await Camera.requestCameraPermissionsAsync()).granted);
  },
  Viewfinder,
  get readsOneAtATime() {
    return Platform.OS === 'android';
  },
  onCode: seen.listen,
};
