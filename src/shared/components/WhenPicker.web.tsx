import { useRef } from 'react';
import { View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { IconButton } from './Button';
import { PICKER_ICONS, type WhenPickerProps } from './WhenPicker.types';

const UNSEEN = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  opacity: 0,
  pointerEvents: 'none',
  boxSizing: 'border-box',
} as const;

/** Opens the browser's own picker, which needs an input to hang from. */
export function WhenPicker({ mode, label, start, onPick }: WhenPickerProps) {
  const { appearance } = useTheme();
  const input = useRef<HTMLInputElement>(null);
  return (
    <View>
      <IconButton icon={PICKER_ICONS[mode]} label={label} onPress={() => input.current?.showPicker()} />
      <input
        ref={input}
        type={mode}
        name={label}
        aria-hidden
        tabIndex={-1}
        style={{ ...UNSEEN, colorScheme: appearance }}
        value={start}
        onChange={({ target }) => target.value && onPick(target.value)}
      />
    </View>
  );
}
