import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';

import { useLedger } from '@/providers/LedgerProvider';
import { attempt } from '@/shared/components/dialog';
import { Card } from '@/shared/components/layout';
import { Row } from '@/shared/components/Row';
import { Sheet } from '@/shared/components/Sheet';
import { Txt } from '@/shared/components/Txt';
import { markReduced } from '@/stock/commands/marks';
import { formatExpiry } from '@/stock/rules/expiry';
import { lotTitle } from '@/stock/rules/lotIdentity';
import type { ItemLotIdentity } from '@/stock/types';

interface Props {
  lot: ItemLotIdentity & { id: number; itemName: string; reduced: number };
  onClose(): void;
  children?: ReactNode;
}

export const shipFirst = (lot: { id: number; itemId: number }): Href => ({
  pathname: '/ship',
  params: { itemId: lot.itemId, firstLotId: lot.id },
});

/** What the morning round does with a lot. */
export function LotActionsSheet({ lot, onClose, children }: Props) {
  const ledger = useLedger();
  const open = (screen: Href) => () => {
    onClose();
    router.push(screen);
  };
  const mark = () => attempt('The mark was not saved', () => markReduced(ledger, lot.id, !lot.reduced).then(onClose));
  return (
    <Sheet title={lot.itemName} onClose={onClose}>
      <Txt variant="meta">{`${lotTitle(lot)} · ${formatExpiry(lot.expiry)}`}</Txt>
      {children}
      <Card flush>
        <Row
          icon="sale-outline"
          title={lot.reduced ? 'Remove the Reduced mark' : 'Mark as reduced'}
          trailing={false}
          onPress={mark}
        />
        <Row icon="tray-arrow-up" title="Ship from this lot" onPress={open(shipFirst(lot))} />
        <Row icon="delete-outline" title="Write off" onPress={open({ pathname: '/lot/write-off', params: { id: lot.id } })} />
        <Row icon="tag-outline" title="Open the lot" onPress={open(`/lot/${lot.id}`)} />
      </Card>
    </Sheet>
  );
}
