import { StyleSheet } from 'react-native';

import { ROUND, SIZE, SPACE, TEXT_SCALE } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { useHue } from '../hooks/useHue';
import { Icon, type IconName } from './Icon';
import { Cluster } from './layout';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  /** Given for a chip that is one of several choices. */
  selected?: boolean;
}

export function Chip({ label, onPress, icon, selected }: ChipProps) {
  const hue = useHue();
  const { color } = useTheme();
  const ink = selected ? color.surface : hue.ink;
  return (
    <Tap
      onPress={onPress}
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      style={[
        styles.chip,
        selected
          ? { backgroundColor: hue.ink, borderColor: hue.ink }
          : { backgroundColor: color.surface, borderColor: color.hairline },
      ]}>
      {icon && <Icon name={icon} color={ink} size={18} />}
      <Txt variant="label" color={ink} maxFontSizeMultiplier={TEXT_SCALE.control}>
        {label}
      </Txt>
    </Tap>
  );
}

interface ChoiceProps<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}

/** One choice among a few. */
export function ChipChoice<Value extends string | number>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <Cluster role="radiogroup" aria-label={label} style={styles.choice}>
      {options.map((option) => (
        <Chip key={option.value} label={option.label} selected={option.value === value} onPress={() => onChange(option.value)} />
      ))}
    </Cluster>
  );
}

const styles = StyleSheet.create({
  // Inside another `Cluster`, it would otherwise grow past the screen and never wrap.
  choice: { maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minWidth: SIZE.control,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    borderRadius: ROUND.panel,
    borderWidth: 1,
  },
});
