import fontGlyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import { expect, test } from 'vitest';

import { GLYPHS } from '@/shared/constants/glyphs';

test('each icon is at the place that the installed font gives it', () => {
  expect(fontGlyphs).toMatchObject(GLYPHS);
});
