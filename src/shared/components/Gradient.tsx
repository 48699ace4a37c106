import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';

import type { HueName } from '../constants/theme';
import { useHue } from '../hooks/useHue';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** The screen's hue as a diagonal fill. */
export function Gradient({ hue, style, ...rest }: ViewProps & { hue?: HueName }) {
  const { gradient } = useHue(hue);
  return (
    <LinearGradient
      {...rest}
      colors={gradient}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={[{ backgroundColor: gradient[0] }, style]}
    />
  );
}
