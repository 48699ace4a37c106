import { ActivityIndicator, StyleSheet } from 'react-native';

import { FIXED, ROUND, SIZE, SPACE, TEXT_SCALE, type HueName } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { useHue } from '../hooks/useHue';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface Props {
  label: string;
  onPress(): void;
  /** A screen has one primary button. A quiet one has no outline. `caution` is amber, for what discards or replaces. */
  variant?: 'primary' | 'secondary' | 'quiet' | 'caution';
  icon?: IconName;
  /** For a button that leads to another section. */
  hue?: HueName;
  /** 44 high in place of 52. */
  compact?: boolean;
  /** Shares a `Cluster` with its siblings. */
  grow?: boolean;
  disabled?: boolean;
  busy?: boolean;
  /** What a screen reader says, where the label needs its surroundings to make sense. */
  spoken?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  hue: hueName,
  compact,
  grow,
  disabled,
  busy,
  spoken,
}: Props) {
  const { color, tones } = useTheme();
  const hue = useHue(hueName);
  const filled = variant === 'primary' && !disabled;
  const ink = disabled ? color.secondary : filled ? FIXED.white : variant === 'caution' ? tones.warning.ink : hue.ink;
  const outlined = !disabled && (variant === 'secondary' || variant === 'caution');
  return (
    <Tap
      onPress={onPress}
      disabled={disabled || busy}
      aria-label={spoken ?? label}
      style={[
        styles.button,
        compact && styles.compact,
        grow && styles.grow,
        filled && { backgroundColor: hue.gradient[0] },
        outlined && [styles.outlined, { borderColor: ink, backgroundColor: color.surface }],
        disabled && variant !== 'quiet' && { backgroundColor: color.hairline },
      ]}>
      {filled && <Gradient hue={hueName} style={styles.fill} />}
      {busy ? <ActivityIndicator color={ink} aria-hidden /> : icon && <Icon name={icon} color={ink} />}
      <Txt variant={compact ? 'label' : 'heading'} color={ink} centered maxFontSizeMultiplier={TEXT_SCALE.control}>
        {label}
      </Txt>
    </Tap>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  onHeader?: boolean;
  disabled?: boolean;
}

/** A round 44 button that shows only an icon. */
export function IconButton({ icon, label, onPress, onHeader, disabled }: IconButtonProps) {
  const hue = useHue();
  const { color, tones } = useTheme();
  const { ink, soft } = disabled
    ? { ink: color.outline, soft: tones.neutral.soft }
    : onHeader
      ? { ink: FIXED.white, soft: FIXED.glass }
      : hue;
  return (
    <Tap onPress={onPress} disabled={disabled} aria-label={label} style={[styles.round, { backgroundColor: soft }]}>
      <Icon name={icon} color={ink} size={22} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: ROUND.card,
    overflow: 'hidden',
    maxWidth: '100%',
  },
  compact: { minHeight: SIZE.target, paddingHorizontal: SPACE.md, borderRadius: ROUND.control },
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: 120, alignSelf: 'stretch' },
  fill: { position: 'absolute', inset: 0, zIndex: -1 },
  outlined: { borderWidth: 1.5 },
  round: { width: SIZE.target, height: SIZE.target, borderRadius: ROUND.full, alignItems: 'center', justifyContent: 'center' },
});
