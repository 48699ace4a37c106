import { StyleSheet } from 'react-native';

import { useMoney } from '@/providers/settings';
import { Cluster, Column } from '@/shared/components/layout';
import { Txt } from '@/shared/components/Txt';
import { ROUND, SPACE } from '@/shared/constants/theme';
import { useHue } from '@/shared/hooks/useHue';
import { formatNumber } from '@/shared/utils/numbers';

import { totalOf } from '../lines';
import type { LineEntry } from '../types';

/** The running total, to hold against the invoice or the order. */
export function Total({ entries }: { entries: readonly LineEntry[] }) {
  const { soft, ink } = useHue();
  const money = useMoney();
  const { words, cost, uncosted } = totalOf(entries);
  return (
    <Cluster spread testID="record-total" aria-live="polite" style={[styles.band, { backgroundColor: soft }]}>
      <Txt variant="strong" color={ink}>
        {words}
      </Txt>
      {cost !== null && (
        <Column gap="xxs" style={styles.cost}>
          <Txt variant="figure" color={ink}>
            {money.amount(cost)}
          </Txt>
          {uncosted > 0 && <Txt variant="small" color={ink}>{`${formatNumber(uncosted)} with no cost`}</Txt>}
        </Column>
      )}
    </Cluster>
  );
}

const styles = StyleSheet.create({
  band: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, borderRadius: ROUND.control },
  cost: { alignItems: 'flex-end' },
});
