import { StyleSheet } from 'react-native';

import { IconTile, type IconName } from '@/shared/components/Icon';
import { Cluster, useSurface } from '@/shared/components/layout';
import { Tap } from '@/shared/components/Tap';
import { Txt } from '@/shared/components/Txt';
import { ROUND, SHADOW, SPACE, type Tone } from '@/shared/constants/theme';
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
    <Tap onPress={onPress} style={[styles.tile, useSurface()]}>
      <Cluster>
        <IconTile name={count > 0 ? icon : 'check'} tone={count > 0 ? alarm : 'good'} />
        <Txt variant="title" tone={count > 0 ? alarm : undefined} maxFontSizeMultiplier={1.5}>
          {formatNumber(count)}
        </Txt>
      </Cluster>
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
    borderRadius: ROUND.card,
    borderWidth: 1,
    boxShadow: SHADOW.card,
  },
});
