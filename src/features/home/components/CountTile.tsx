import { StyleSheet } from 'react-native';

import { IconTile, type IconName } from '@/shared/components/Icon';
import { Tap } from '@/shared/components/Tap';
import { Txt } from '@/shared/components/Txt';
import { COLOR, ROUND, SHADOW, SPACE, TONES, type Tone } from '@/shared/constants/theme';
import { formatNumber } from '@/shared/utils/numbers';

interface Props {
  label: string;
  count: number;
  icon: IconName;
  /** How the tile looks when its count is above zero. */
  alarm: Tone;
  onPress(): void;
}

export function CountTile({ label, count, icon, alarm, onPress }: Props) {
  return (
    <Tap onPress={onPress} style={styles.tile}>
      <IconTile name={count > 0 ? icon : 'check'} tone={count > 0 ? alarm : 'good'} />
      <Txt variant="title" color={count > 0 ? TONES[alarm].ink : undefined} maxFontSizeMultiplier={1.5}>
        {formatNumber(count)}
      </Txt>
      <Txt variant="small" maxFontSizeMultiplier={1.5}>
        {label}
      </Txt>
    </Tap>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 88,
    minWidth: 'auto',
    alignSelf: 'stretch',
    gap: SPACE.xs,
    padding: SPACE.md,
    borderRadius: ROUND.panel,
    borderWidth: 1,
    borderColor: COLOR.hairline,
    backgroundColor: COLOR.white,
    boxShadow: SHADOW.card,
  },
});
