import { router, useIsFocused } from 'expo-router';
import { useState } from 'react';

import { AtRiskSheet } from '@/features/expiring/components/AtRiskList';
import { openExpiring } from '@/features/expiring/openExpiring';
import { AtRiskRow } from '@/features/outlook/components/AtRiskRow';
import type { AtRiskLot } from '@/features/outlook/data/atRisk.repository';
import { orderedQty } from '@/features/outlook/data/toOrder.repository';
import { useAtRisk, useToOrder } from '@/features/outlook/hooks/useOutlook';
import { useMoney } from '@/providers/settings';
import { Card, SectionTitle } from '@/shared/components/layout';
import { Row } from '@/shared/components/Row';
import { useArrived } from '@/shared/hooks/useArrived';
import { countOf } from '@/shared/utils/numbers';
import { sumValued } from '@/stock/rules/valueHistory';

const LOTS_SHOWN = 3;
const NO_RISK = { lots: [], count: 0, total: sumValued([]) };

/** What the outlook says needs doing. It is read after the rest of Home, and stands under what is in view first. */
export function LookingAhead() {
  const money = useMoney();
  // A moment late, so that a tap straight after a save does not wait behind these reads.
  const settled = useArrived(useIsFocused());
  const { lots, count, total } = useAtRisk(settled) ?? NO_RISK;
  const lines = useToOrder(settled)?.filter((line) => orderedQty(line) > 0 || line.allExpired) ?? [];
  const [chosen, setChosen] = useState<AtRiskLot | null>(null);
  const worth = `About ${money.amount(total.value)} at cost${total.uncosted > 0 ? `, and ${countOf(total.uncosted, 'lot')} with no cost` : ''}`;
  if (lots.length + lines.length === 0) return null;
  return (
    <>
      <SectionTitle>Looking ahead</SectionTitle>
      <Card flush>
        {lines.length > 0 && (
          <Row
            icon="cart-outline"
            title={`${countOf(lines.length, 'item')} to order`}
            meta="To keep your safety stock"
            onPress={() => router.push('/to-order')}
          />
        )}
        {lots.length > 0 && (
          <Row
            icon="chart-timeline-variant"
            tone="warning"
            title={`${countOf(count, 'lot')} at risk`}
            meta={total.costed > 0 ? worth : 'Unlikely to sell before their date'}
            onPress={() => openExpiring('risk')}
          />
        )}
        {lots.slice(0, LOTS_SHOWN).map((lot) => (
          <AtRiskRow key={lot.id} lot={lot} onPress={() => setChosen(lot)} />
        ))}
      </Card>
      {chosen && <AtRiskSheet lot={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}
