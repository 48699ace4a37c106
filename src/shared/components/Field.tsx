import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { COLOR, FONT, ROUND, SIZE, SPACE, TONES } from '../constants/theme';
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
  prefix,
  suffix,
  accessory,
  onFocus,
  onBlur,
  selectTextOnFocus,
  ...input
}: FieldProps) {
  const hue = useHue();
  const [focused, setFocused] = useState(false);
  const stacked = useStacked();
  const [maxScale, sized] = useTextSize(
    (large ? styles.large : styles.input).fontSize,
    input.maxFontSizeMultiplier ?? (large ? MAX_FIGURE_SCALE : null),
  );
  const borderColor = error ? TONES.danger.ink : focused ? hue.ink : COLOR.outline;
  return (
    <Column gap="xs">
      {!hideLabel && (
        <Txt variant="label" aria-hidden>
          {label}
        </Txt>
      )}
      <Line gap="sm" style={stacked && styles.wrapping}>
        <View
          style={[styles.box, stacked && styles.wideBox, { borderColor }, focused && { boxShadow: `0 0 0 1px ${borderColor}` }]}>
          {prefix}
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            placeholderTextColor={COLOR.placeholder}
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
            style={[styles.input, large && styles.large, sized, input.multiline && styles.multiline]}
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
    <Txt variant="label" color={TONES.danger.ink} role="alert">
      {children}
    </Txt>
  );
}

export function SearchField({ value, onChangeText, ...rest }: FieldProps & { value: string; onChangeText(text: string): void }) {
  const clear = (
    <Tap onPress={() => onChangeText('')} aria-label="Clear search" style={styles.clear}>
      <Icon name="close-circle" color={COLOR.placeholder} />
    </Tap>
  );
  return (
    <Field
      hideLabel
      autoCapitalize="none"
      enterKeyHint="search"
      prefix={<Icon name="magnify" color={COLOR.placeholder} />}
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
    backgroundColor: COLOR.white,
  },
  wrapping: { flexWrap: 'wrap' },
  wideBox: { flexBasis: '75%' },
  input: {
    flex: 1,
    minWidth: SIZE.badge,
    minHeight: SIZE.control - 2,
    padding: 0,
    fontFamily: FONT.regular,
    fontSize: 16,
    fontVariant: ['tabular-nums'],
    color: COLOR.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  suffix: { maxWidth: '50%', textAlign: 'right' },
  large: { fontFamily: FONT.bold, fontSize: 20 },
  multiline: { minHeight: 88, paddingVertical: SPACE.md, textAlignVertical: 'top' },
  clear: { alignItems: 'center', justifyContent: 'center', marginRight: -SPACE.md },
});
