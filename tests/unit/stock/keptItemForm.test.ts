import { beforeEach, expect, test, vi } from 'vitest';

import { takeKeptForm, withFormKept } from '@/features/items/keptForm';
import { pickPhoto } from '@/services/photos/pickPhoto';

import { openShop } from '../../support/shop';

// As in ImagePickerModule.kt: a result that arrives with no caller left is kept, and handed out once.
const picker = vi.hoisted(() => ({ pending: null, launch: vi.fn() }));
vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: picker.launch,
  launchImageLibraryAsync: picker.launch,
  async getPendingResultAsync() {
    const { pending } = picker;
    picker.pending = null;
    return pending;
  },
}));
vi.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate: (uri) => ({
      resize() {},
      renderAsync: async () => ({ saveAsync: async ({ format }) => ({ uri: `${uri}.small.${format}` }) }),
    }),
  },
}));

const taken = (mimeType) => ({ canceled: false, assets: [{ uri: 'file:///jar', width: 4000, height: 3000, mimeType }] });
const KEPT = { params: { lotNo: 'A1' }, draft: { form: { name: 'Tahini' }, photo: { stored: null, pendingUri: null } } };

let shop;
beforeEach(async () => void (shop = await openShop()));

test('an app that was ended behind the camera gets its form back once, with the photo', async () => {
  const launched = new Promise((resolve) => picker.launch.mockImplementation(() => new Promise(() => resolve())));
  void withFormKept(shop.ledger, KEPT, () => pickPhoto('camera'));
  await launched;
  picker.pending = taken('image/jpeg');

  const { ledger } = await openShop({ bytes: shop.driver.exportBytes() });
  expect(await takeKeptForm(ledger)).toEqual({
    ...KEPT,
    draft: { ...KEPT.draft, photo: { stored: null, pendingUri: 'file:///jar.small.jpeg' } },
  });
  expect(await takeKeptForm(ledger)).toBeNull();
});

test('an app that lives through it keeps nothing, and a picture that may be transparent stays so', async () => {
  picker.launch.mockResolvedValue(taken('image/png'));
  expect(await withFormKept(shop.ledger, KEPT, () => pickPhoto('library'))).toBe('file:///jar.small.png');
  expect(await takeKeptForm(shop.ledger)).toBeNull();
});
