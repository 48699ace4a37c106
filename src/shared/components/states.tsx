import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ROUND, SPACE } from '../constants/theme';
import { useHue } from '../hooks/useHue';
import { IconTile, type IconName } from './Icon';
import { Column } from './layout';
import { Txt } from './Txt';

/** Nothing to show: says why, and offers what to do next as `children`. */
export function Blank({
  icon,
  title,
  message,
  children,
}: {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}) {
  return (
    <Column style={styles.padded}>
      <View style={styles.centre}>
        <IconTile name={icon} size={SPACE.vast} />
      </View>
      <Txt variant="figure" role="heading" aria-level={2} centered>
        {title}
      </Txt>
      <Txt variant="meta" centered>
        {message}
      </Txt>
      {children}
    </Column>
  );
}

export function Busy() {
  return <ActivityIndicator color={useHue().ink} size="large" aria-label="Loading" style={styles.padded} />;
}

export function Progress({ label, done, total }: { label: string; done: number; total: number }) {
  const hue = useHue();
  const percent = total > 0 ? Math.min(100, Math.round((done / total) * 100)) : 0;
  return (
    <Column gap="xs">
      <Txt variant="label">{label}</Txt>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.bar, { backgroundColor: hue.soft }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: hue.ink }]} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  padded: { paddingVertical: SPACE.xl },
  centre: { alignItems: 'center' },
  bar: { height: SPACE.sm, borderRadius: ROUND.full },
});
