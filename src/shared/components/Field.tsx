import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE, TEXT_SCALE } from '../constants/theme';
import { useStacked } from '../hooks/useTextSize';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { InputBox, type InputBoxProps } from './InputBox';
import { Column, Line } from './layout';
import { Tap } from './Tap';
import { Txt } from './Txt';

export interface FieldProps extends Omit<InputBoxProps, 'invalid' | 'width' | 'style'> {
  /** Keeps the label for screen readers only, where the surroundings already show it. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  /** Beside the box: an `IconButton`, mostly. */
  accessory?: ReactNode;
}

/** A text input with its label above and its error below. Give numbers `inputMode="numeric"`. */
export function Field({ label, hideLabel, hint, error, accessory, ...input }: FieldProps) {
  const stacked = useStacked();
  return (
    <Column gap="xs">
      {!hideLabel && (
        <Txt variant="label" aria-hidden>
          {label}
        </Txt>
      )}
      <Line gap="sm" style={stacked && styles.wrapping}>
        <InputBox {...input} label={label} invalid={Boolean(error)} style={[styles.box, stacked && styles.wideBox]} />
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
  box: { flex: 1 },
  wrapping: { flexWrap: 'wrap' },
  wideBox: { flexBasis: '75%' },
  clear: { alignItems: 'center', justifyContent: 'center', marginRight: -SPACE.md },
});
