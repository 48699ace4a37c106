import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { FONT, ROUND, SIZE, SPACE, TEXT_SCALE } from '../constants/theme';
import { useHue } from '../hooks/useHue';
import { useTextSize } from '../hooks/useTextSize';
import { useTheme } from '../hooks/useTheme';
import { selectAll } from '../utils/selectAll';
import { Txt } from './Txt';

// A figure and its unit share one line, and no digit may slide out of sight.
const MAX_FIGURE_SCALE = 1.4;
const MAX_SUFFIX_SCALE = 1.2;

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  label: string;
  invalid?: boolean;
  /** For figures that are read at arm's length. */
  large?: boolean;
  /** For a box that holds only its text. With a fixed size, a key lays out the input alone, and not the list around it. */
  width?: number;
  /** Inside the box, before and after the text. */
  prefix?: ReactNode;
  suffix?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** A text input in its frame. Only a screen reader is given its label. */
export function InputBox({
  label,
  invalid = false,
  large,
  width,
  prefix,
  suffix,
  style,
  onFocus,
  onBlur,
  selectTextOnFocus,
  ...input
}: InputBoxProps) {
  const hue = useHue();
  const { appearance, color, tones } = useTheme();
  const [focused, setFocused] = useState(false);
  // A placeholder can neither wrap nor scroll.
  const ownLimit = input.placeholder && !input.value ? TEXT_SCALE.pinned : large ? MAX_FIGURE_SCALE : null;
  const [maxScale, sized] = useTextSize((large ? styles.large : styles.input).fontSize, input.maxFontSizeMultiplier ?? ownLimit);
  const borderColor = invalid ? tones.danger.ink : focused ? hue.ink : color.outline;
  return (
    <View
      style={[
        styles.box,
        style,
        width !== undefined && [styles.fixedBox, { width }],
        { borderColor, backgroundColor: color.surface },
        focused && { boxShadow: `0 0 0 1px ${borderColor}` },
      ]}>
      {prefix}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={color.placeholder}
        keyboardAppearance={appearance}
        autoCorrect={false}
        autoComplete="off"
        // The web build knows only this older name for `submitBehavior`.
        blurOnSubmit={input.submitBehavior === 'submit' ? false : undefined}
        {...input}
        maxFontSizeMultiplier={maxScale}
        onFocus={(event) => {
          if (selectTextOnFocus && input.value) selectAll(event.currentTarget, input.value);
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          { color: color.text },
          large && styles.large,
          sized,
          input.multiline && styles.multiline,
          width !== undefined && [styles.fixedInput, { width: width - 2 }],
        ]}
      />
      {typeof suffix === 'string' ? (
        <Txt variant="meta" style={styles.suffix} maxFontSizeMultiplier={MAX_SUFFIX_SCALE}>
          {suffix}
        </Txt>
      ) : (
        suffix
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: ROUND.control,
  },
  fixedBox: { height: SIZE.control },
  fixedInput: { position: 'absolute', top: 0, left: 0, height: SIZE.control - 2, paddingHorizontal: SPACE.md },
  input: {
    flex: 1,
    minWidth: SIZE.badge,
    minHeight: SIZE.control - 2,
    padding: 0,
    fontFamily: FONT.regular,
    fontSize: 16,
    fontVariant: ['tabular-nums'],
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  suffix: { maxWidth: '50%', textAlign: 'right' },
  large: { fontFamily: FONT.bold, fontSize: 20 },
  multiline: { minHeight: 88, paddingVertical: SPACE.md, textAlignVertical: 'top' },
});
