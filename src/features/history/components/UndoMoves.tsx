import { useState } from 'react';

import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/layout';
import { Row } from '@/shared/components/Row';
import { formatNumber } from '@/shared/utils/numbers';
import type { UndoPlan } from '@/stock/commands/undo';
import { formatChange, formatQuantity } from '@/stock/rules/quantity';

import { lotWords } from '../moveWords';

const AT_A_TIME = 20;

/** Each lot that an undo will change, with what it will then hold. */
export function UndoMoves({ moves }: Pick<UndoPlan, 'moves'>) {
  const [shown, setShown] = useState(AT_A_TIME);
  return (
    <>
      <Card flush testID="undo-moves">
        {moves.slice(0, shown).map(({ item, lot, qty }) => (
          <Row
            key={lot.id}
            title={item.name}
            meta={lotWords(lot)}
            amount={formatChange(qty, item)}
            unit={`→ ${formatQuantity(lot.qty + qty, item)} ${item.unit}`}
          />
        ))}
      </Card>
      {moves.length > shown && (
        <Button
          compact
          variant="quiet"
          label={`Show more (${formatNumber(moves.length - shown)})`}
          onPress={() => setShown(shown + AT_A_TIME)}
        />
      )}
    </>
  );
}
