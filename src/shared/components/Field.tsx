import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { FONT, ROUND, SIZE, SPACE, TEXT_SCALE } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { useHue } from '../hooks/useHue';
import { useStacked, useTextSize } from '../hooks/useTextSize';
import { selectAll } from '../utils/selectAll';
import { Icon } from './Icon';
import { Column, Line } from './layout';
import { Tap } from './Tap';
import { Txt } from './Txt';

// A figure and its unit share one line, and no digit may slide out of sight.
const MAX_FIGURE_SCALE = 1.4;
const MAX_SUFFIX_SCALE = 1.2;

export interface FieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only, where the surroundings already show it. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  /** For figures that are read at arm's length. */
  large?: boolean;
  /** For a box that holds only its text. With a fixed size, a key lays out the input alone, and not the list around it. */
  width?: number;
  /** Inside the box, before and after the text. */
  prefix?: ReactNode;
  suffix?: ReactNode;
  /** Beside the box: an `IconButton`, mostly. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A text input with its label above and its error below. Give numbers `inputMode="numeric"`. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  large,
  width,
  prefix,
  suffix,
  accessory,
  onFocus,
  onBlur,
  selectTextOnFocus,
  ...input
}: FieldProps) {
  const hue = useHue();
  const { appearance, color, tones } = useTheme();
  const [focused, setFocused] = useState(false);
  const stacked = useStacked();
  // A placeholder can neither wrap nor scroll.
  const ownLimit = input.placeholder && !input.value ? TEXT_SCALE.pinned : large ? MAX_FIGURE_SCALE : null;
  const [maxScale, sized] = useTextSize((large ? styles.large : styles.input).fontSize, input.maxFontSizeMultiplier ?? ownLimit);
  const borderColor = error ? tones.danger.ink : focused ? hue.ink : color.outline;
  return (
    <Column gap="xs" style={{ width }}>
      {!hideLabel && (
        <Txt variant="label" aria-hidden>
          {label}
        </Txt>
      )}
      <Line gap="sm" style={stacked && styles.wrapping}>
        <View
          style={[
            styles.box,
            stacked && styles.wideBox,
            width !== undefined && styles.fixedBox,
            { borderColor, backgroundColor: color.surface },
            focused && { boxShadow: `0 0 0 1px ${borderColor}` },
          ]}>
          {prefix}
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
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
        {accessory}
      </Line>
      {error ? <FieldError>{error}</FieldError> : hint ? <Txt variant="meta">{hint}</Txt> : null}
    </Column>
  );
}

export function FieldError({ children }: { children: string }) {
  return (
    <Txt variant="label" tone="danger" role="alert">
      {children}
    </Txt>
  );
}

export function SearchField({ value, onChangeText, ...rest }: FieldProps & { value: string; onChangeText(text: string): void }) {
  const { color } = useTheme();
  const clear = (
    <Tap onPress={() => onChangeText('')} aria-label="Clear search" style={styles.clear}>
      <Icon name="close-circle" color={color.placeholder} />
    </Tap>
  );
  return (
    <Field
      hideLabel
      autoCapitalize="none"
      enterKeyHint="search"
      maxFontSizeMultiplier={TEXT_SCALE.pinned}
      prefix={<Icon name="magnify" color={color.placeholder} />}
      suffix={value !== '' && clear}
      value={value}
      onChangeText={onChangeText}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: ROUND.control,
  },
  wrapping: { flexWrap: 'wrap' },
  wideBox: { flexBasis: '75%' },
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
  clear: { alignItems: 'center', justifyContent: 'center', marginRight: -SPACE.md },
});
