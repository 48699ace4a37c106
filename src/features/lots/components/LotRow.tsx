import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Cluster } from '@/shared/components/layout';
import { Pill } from '@/shared/components/Pill';
import { Row } from '@/shared/components/Row';
import { Txt } from '@/shared/components/Txt';
import { SPACE } from '@/shared/constants/theme';
import { formatExpiry } from '@/stock/rules/expiry';
import { lotTitle } from '@/stock/rules/lotIdentity';
import { formatQuantity, type Scale } from '@/stock/rules/quantity';
import type { Lot } from '@/stock/types';

import { ExpiryPill } from './ExpiryPill';

interface Props {
  lot: Pick<Lot, 'lotNo' | 'expiry' | 'qty'> & { held?: boolean | number };
  measure: Scale & { unit: string };
  /** Given in a list that mixes items. */
  itemName?: string;
  note?: string;
  withDValue?: boolean;
  onPress?(): void;
  aside?: ReactNode;
}

export function LotRow({ lot, measure, itemName, note, withDValue, onPress, aside }: Props) {
  return (
    <Row
      title={itemName ?? lotTitle(lot)}
      meta={itemName && lotTitle(lot)}
      amount={formatQuantity(lot.qty, measure)}
      unit={measure.unit}
      onPress={onPress}
      aside={aside}>
      <Cluster style={styles.facts}>
        <Txt variant="label">{formatExpiry(lot.expiry)}</Txt>
        {lot.qty > 0 && <ExpiryPill expiry={lot.expiry} withDValue={withDValue} />}
        {lot.held ? <Pill tone="warning" label="On hold" /> : null}
      </Cluster>
      {note ? <Txt variant="meta">{note}</Txt> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  facts: { rowGap: SPACE.xxs },
});
