import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Scanner, ViewfinderProps } from '@/services/scanner/types';
import { Icon, type IconName } from '@/shared/components/Icon';
import { Cluster } from '@/shared/components/layout';
import { Tap } from '@/shared/components/Tap';
import { Txt } from '@/shared/components/Txt';
import { FIXED, ROUND, SPACE } from '@/shared/constants/theme';

interface Props extends Omit<ViewfinderProps, 'torch' | 'zoomed'> {
  scanner: Scanner;
  /** Over the foot of the picture, under the torch. */
  children?: ReactNode;
}

function CameraSwitch({
  label,
  icon,
  on,
  onChange,
}: {
  label: string;
  icon: IconName;
  on: boolean;
  onChange(on: boolean): void;
}) {
  const ink = on ? FIXED.night : FIXED.white;
  return (
    <Tap
      role="switch"
      aria-label={label}
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={[styles.switch, on && styles.lit]}>
      <Icon name={icon} color={ink} size={22} />
      <Txt variant="label" color={ink} maxFontSizeMultiplier={1.3}>
        {label}
      </Txt>
    </Tap>
  );
}

/** The running camera from edge to edge, with its zoom and torch. */
export function CameraFrame({ scanner: { Viewfinder, readsOneAtATime }, children, ...events }: Props) {
  const [torch, setTorch] = useState(false);
  const [zoomed, setZoomed] = useState(false);
  return (
    <View style={styles.frame}>
      <View aria-hidden style={styles.picture}>
        <Viewfinder torch={torch} zoomed={zoomed} {...events} />
        <View style={styles.guide} />
      </View>
      {readsOneAtATime && (
        <Txt variant="label" color={FIXED.white} centered maxFontSizeMultiplier={1.3} style={styles.advice}>
          Two barcodes on a label? Cover one to scan the other.
        </Txt>
      )}
      <Cluster style={styles.switches}>
        <CameraSwitch label="Zoom" icon="magnify-plus-outline" on={zoomed} onChange={setZoomed} />
        <CameraSwitch label="Torch" icon={torch ? 'flashlight' : 'flashlight-off'} on={torch} onChange={setTorch} />
      </Cluster>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: FIXED.night },
  picture: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  guide: {
    width: '84%',
    height: '40%',
    borderWidth: 2,
    borderColor: FIXED.white,
    borderRadius: ROUND.card,
    boxShadow: `0 0 0 2px ${FIXED.scrim}`,
  },
  advice: { margin: SPACE.lg, padding: SPACE.sm, borderRadius: ROUND.control, backgroundColor: FIXED.night },
  switches: { justifyContent: 'flex-end', marginHorizontal: SPACE.lg },
  switch: {
    flexDirection: 'row',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: ROUND.full,
    borderWidth: 1,
    borderColor: FIXED.white,
    backgroundColor: FIXED.night,
  },
  lit: { backgroundColor: FIXED.white },
});
