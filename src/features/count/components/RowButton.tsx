import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/shared/components/Icon';
import { Tap } from '@/shared/components/Tap';
import { Txt } from '@/shared/components/Txt';
import { ROUND, SPACE, TEXT_SCALE } from '@/shared/constants/theme';
import { useHue } from '@/shared/hooks/useHue';

interface Props {
  icon: IconName;
  label: string;
  /** What a screen reader says. */
  spoken: string;
  onPress(): void;
}

/** An icon over its word, narrow enough for two to stand beside a row's field. */
export function RowButton({ icon, label, spoken, onPress }: Props) {
  const { ink, soft } = useHue();
  return (
    <Tap aria-label={spoken} onPress={onPress} style={[styles.button, { backgroundColor: soft }]}>
      <Icon name={icon} color={ink} size={18} />
      <Txt variant="small" color={ink} maxFontSizeMultiplier={TEXT_SCALE.pinned}>
        {label}
      </Txt>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACE.xs, borderRadius: ROUND.control },
});
