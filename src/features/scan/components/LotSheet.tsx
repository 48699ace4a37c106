import type { Href } from 'expo-router';

import { LotRow } from '@/features/lots/components/LotRow';
import { Button } from '@/shared/components/Button';
import { Card, Cluster } from '@/shared/components/layout';
import { Callout } from '@/shared/components/Callout';
import { Sheet } from '@/shared/components/Sheet';
import { lotName } from '@/stock/rules/lotIdentity';

import { lotDestinations } from '../destinations';
import type { LabelMatch } from '../lookUp';

interface Props {
  match: LabelMatch;
  onGo(destination: Href): void;
  onClose(): void;
}

/** What can be done with the lot whose label was scanned. */
export function LotSheet({ match: { item, lot }, onGo, onClose }: Props) {
  const to = lotDestinations(lot);
  const actions = (
    <>
      <Cluster>
        <Button grow variant="secondary" icon="tray-arrow-down" label="Receive" onPress={() => onGo(to.receive)} />
        <Button grow variant="secondary" hue="sky" icon="clipboard-list-outline" label="Count" onPress={() => onGo(to.count)} />
      </Cluster>
      <Button hue="emerald" icon="tray-arrow-up" label="Ship" onPress={() => onGo(to.ship)} />
    </>
  );
  return (
    <Sheet title={item.name} onClose={onClose} footer={actions}>
      <Card flush>
        <LotRow lot={lot} measure={item} onPress={() => onGo(to.history)} />
      </Card>
      <Callout
        icon="lock-outline"
        message={`Locked to ${lotName(lot)}`}
        detail={lot.qty === 0 ? 'The book has none of it. Ship or Count can add what you found.' : undefined}
      />
    </Sheet>
  );
}
