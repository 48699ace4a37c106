import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { SIZE } from '../constants/theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** Whatever can be tapped: large enough for a thumb, and dimmed while it is pressed. */
export function Tap({ style, role = 'button', onPress, ...rest }: Props) {
  return (
    <Pressable
      {...rest}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.target, minWidth: SIZE.target },
  pressed: { opacity: 0.65 },
});
