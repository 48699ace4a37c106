import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE, type HueName, type Tone } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { useStacked } from '../hooks/useTextSize';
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
  /** Tints the icon of a row that leads to another section. */
  hue?: HueName;
  /** In place of the icon. */
  leading?: ReactNode;
  /** Bold at the right, with `unit` under it. With large text it goes under the title. */
  amount?: string;
  unit?: string;
  /** In place of the amount. */
  trailing?: ReactNode;
  onPress?(): void;
  /** A second control, beside the row's own target. */
  aside?: ReactNode;
}

/** A row of a flush `Card` or a `CardSlice`. */
export function Row({ title, meta, children, icon, tone, hue, leading, amount, unit, trailing, onPress, aside }: Props) {
  const { color } = useTheme();
  const stacked = useStacked();
  const figure = amount !== undefined && (
    <View style={stacked ? styles.amountBelow : styles.amount}>
      <Txt variant="heading">{amount}</Txt>
      {unit ? (
        <Txt variant="small" style={!stacked && styles.unit}>
          {unit}
        </Txt>
      ) : null}
    </View>
  );
  const content = (
    <>
      {leading ?? (icon && !stacked && <IconTile name={icon} tone={tone} hue={hue} />)}
      <Column gap="xxs" grow>
        <Txt variant="strong">{title}</Txt>
        {stacked && figure}
        {meta ? <Txt variant="meta">{meta}</Txt> : null}
        {children}
      </Column>
      {figure ? !stacked && figure : (trailing ?? (onPress && <Icon name="chevron-right" color={color.placeholder} />))}
    </>
  );
  return (
    <View style={[styles.frame, { borderColor: color.hairline }, aside ? styles.withAside : null]}>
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
  frame: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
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
  amountBelow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  unit: { maxWidth: 104, textAlign: 'right' },
});
