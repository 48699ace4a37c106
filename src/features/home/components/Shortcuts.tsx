import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useImportFile } from '@/features/import/hooks/useImportFile';
import { Icon, type IconName } from '@/shared/components/Icon';
import { Card } from '@/shared/components/layout';
import { Tap } from '@/shared/components/Tap';
import { Txt } from '@/shared/components/Txt';
import { SPACE } from '@/shared/constants/theme';
import { useHue } from '@/shared/hooks/useHue';
import { useStacked } from '@/shared/hooks/useTextSize';

function Shortcut({ icon, label, spoken, onPress }: { icon: IconName; label: string; spoken?: string; onPress(): void }) {
  const { ink } = useHue();
  return (
    <Tap onPress={onPress} aria-label={spoken} style={[styles.tile, useStacked() && styles.wide]}>
      <Icon name={icon} color={ink} size={22} />
      <Txt variant="small" color={ink} centered maxFontSizeMultiplier={1.5}>
        {label}
      </Txt>
    </Tap>
  );
}

export function Shortcuts() {
  const importFile = useImportFile();
  return (
    <Card style={styles.strip}>
      <Shortcut icon="clipboard-check-outline" label="Count" spoken="Count all items" onPress={() => router.push('/count')} />
      <Shortcut icon="history" label="Activity" onPress={() => router.push('/activity')} />
      <Shortcut icon="chart-bar" label="Reports" onPress={() => router.push('/reports')} />
      <Shortcut icon="cart-outline" label="To order" onPress={() => router.push('/to-order')} />
      <Shortcut icon="file-import-outline" label="Import" onPress={importFile} />
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACE.xs, gap: 0 },
  wide: { flexBasis: '30%' },
  tile: {
    flexGrow: 1,
    flexBasis: 54,
    minWidth: 'auto',
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: SPACE.xxs,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.xs,
  },
});
