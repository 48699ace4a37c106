import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLOR, SPACE, type Tone } from '../constants/theme';
import { Icon, IconTile, type IconName } from './Icon';
import { Column } from './layout';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface Props {
  title: string;
  meta?: string;
  /** Under the meta line: pills, mostly. */
  children?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon. */
  leading?: ReactNode;
  /** Bold at the right, with `unit` under it. */
  amount?: string;
  unit?: string;
  /** In place of the amount. */
  trailing?: ReactNode;
  onPress?(): void;
  /** A second control, beside the row's own target. */
  aside?: ReactNode;
}

/** A row of a flush `Card` or a `CardSlice`. */
export function Row({ title, meta, children, icon, tone, leading, amount, unit, trailing, onPress, aside }: Props) {
  const content = (
    <>
      {leading ?? (icon && <IconTile name={icon} tone={tone} />)}
      <Column gap="xxs" grow>
        <Txt variant="strong">{title}</Txt>
        {meta ? <Txt variant="meta">{meta}</Txt> : null}
        {children}
      </Column>
      {amount === undefined ? (
        (trailing ?? (onPress && <Icon name="chevron-right" color={COLOR.placeholder} />))
      ) : (
        <View style={styles.amount}>
          <Txt variant="heading" maxFontSizeMultiplier={1.5}>
            {amount}
          </Txt>
          {unit ? (
            <Txt variant="small" style={styles.unit}>
              {unit}
            </Txt>
          ) : null}
        </View>
      )}
    </>
  );
  return (
    <View style={[styles.frame, aside ? styles.withAside : null]}>
      {onPress ? (
        <Tap onPress={onPress} style={styles.row}>
          {content}
        </Tap>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {aside}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderBottomColor: COLOR.hairline },
  withAside: { paddingRight: SPACE.md },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  amount: { alignItems: 'flex-end', flexShrink: 0 },
  unit: { maxWidth: 104, textAlign: 'right' },
});
