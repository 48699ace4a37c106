import { Asset } from 'expo-asset';

/** Points the decoder at the app's own copy of its WebAssembly. Left alone it fetches one, and offline it never scans. */
export async function prepareDecoder(): Promise<void> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro gives an asset only through require
  const { uri } = Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm'));
  const { prepareZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides: { locateFile: () => uri }, fireImmediately: true });
}
