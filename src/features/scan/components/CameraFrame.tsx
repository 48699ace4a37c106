import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Scanner, ViewfinderProps } from '@/services/scanner/types';
import { Icon } from '@/shared/components/Icon';
import { Tap } from '@/shared/components/Tap';
import { FIXED, ROUND, SIZE, SPACE } from '@/shared/constants/theme';

interface Props extends Omit<ViewfinderProps, 'torch'> {
  scanner: Scanner;
  /** Over the foot of the picture, under the torch. */
  children?: ReactNode;
}

/** The running camera from edge to edge, with its torch. */
export function CameraFrame({ scanner: { Viewfinder }, children, ...events }: Props) {
  const [torch, setTorch] = useState(false);
  return (
    <View style={styles.frame}>
      <View aria-hidden style={styles.picture}>
        <Viewfinder torch={torch} {...events} />
        <View style={styles.guide} />
      </View>
      <Tap
        role="switch"
        aria-label="Torch"
        aria-checked={torch}
        onPress={() => setTorch(!torch)}
        style={[styles.torch, torch && styles.lit]}>
        <Icon name={torch ? 'flashlight' : 'flashlight-off'} color={torch ? FIXED.night : FIXED.white} size={24} />
      </Tap>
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
  torch: {
    alignSelf: 'flex-end',
    marginRight: SPACE.lg,
    width: SIZE.control,
    height: SIZE.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: ROUND.full,
    borderWidth: 1,
    borderColor: FIXED.white,
    backgroundColor: FIXED.night,
  },
  lit: { backgroundColor: FIXED.white },
});
