import { expect, test, vi } from 'vitest';

import { cameraScanner } from '@/services/scanner/cameraScanner';

const Camera = vi.hoisted(() => ({ getCameraPermissionsAsync: vi.fn(), requestCameraPermissionsAsync: vi.fn() }));
vi.mock('expo-camera', () => ({ Camera, CameraView: 'CameraView' }));
const Platform = vi.hoisted(() => ({ OS: 'ios' }));
vi.mock('react-native', () => ({ StyleSheet: {}, Platform }));

const propsWith = (torch, zoomed = false) => cameraScanner.Viewfinder({ torch, zoomed, onReady() {}, onFault() {} }).props;

test('each phone’s way of reporting a code gives its raw text', () => {
  const seen = [];
  const stop = cameraScanner.onCode(({ text }) => seen.push(text));
  [
    { type: 'code128', raw: ']C110B7\u001d17270531', data: '10B717270531' }, // Android
    { type: 'code128', data: '10B7\u001d17270531' }, // iOS
    { type: 'qr', raw: 'null', data: 'text' },
    { type: 'qr', raw: 'null', data: 'null' },
    { type: 'itf14', data: '34543210' },
    { type: 'itf14', data: '19521234543210' },
  ].forEach(propsWith(false).onBarcodeScanned);
  stop();
  expect(seen).toEqual([']C110B7\u001d17270531', '10B7\u001d17270531', 'text', '19521234543210']);
});

test('the torch changes without a new handler, which would restart the camera', () => {
  expect(propsWith(true)).toMatchObject({ enableTorch: true, onBarcodeScanned: propsWith(false).onBarcodeScanned });
  expect(propsWith(false).barcodeScannerSettings.barcodeTypes).toEqual(expect.arrayContaining(['ean13', 'upc_a', 'datamatrix']));
});

// The formulas are those of CameraSessionManager.swift and ExpoCameraView.kt, with the largest zooms of common cameras.
test.each([
  ['ios', (zoom) => 123 ** zoom, false],
  ['android', (zoom) => Math.max(1, zoom * 8), true],
])('on %s, Zoom about doubles the picture, and a second barcode is explained only where it is lost', (system, factor, lost) => {
  Platform.OS = system;
  expect(factor(propsWith(false).zoom)).toBe(1);
  expect(factor(propsWith(false, true).zoom)).toBeCloseTo(2, 0);
  expect(cameraScanner.readsOneAtATime).toBe(lost);
});

test.each([
  [{ granted: true, canAskAgain: true }, true, true, 0],
  [{ granted: false, canAskAgain: true }, true, true, 1],
  [{ granted: false, canAskAgain: true }, false, false, 0],
  [{ granted: false, canAskAgain: false }, true, false, 0],
])('with %j and ask %s, allowed is %s after %i prompts', async (permission, ask, allowed, prompts) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(permission);
  Camera.requestCameraPermissionsAsync.mockReset().mockResolvedValue({ granted: true });
  expect(await cameraScanner.isAllowed(ask)).toBe(allowed);
  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(prompts);
});
