import { useState } from 'react';

import { ItemChooser } from '@/features/items/components/ItemChooser';
import { Card } from '@/shared/components/layout';
import { Row } from '@/shared/components/Row';
import { Sheet } from '@/shared/components/Sheet';

interface Props {
  /** Undefined while all items are shown. */
  name: string | undefined;
  onChange(itemId: number | undefined): void;
}

export function ItemFilter({ name = 'All items', onChange }: Props) {
  const [choosing, setChoosing] = useState(false);
  function choose(itemId: number | undefined) {
    setChoosing(false);
    onChange(itemId);
  }
  return (
    <Card flush>
      <Row icon="filter-variant" title={name} onPress={() => setChoosing(true)} />
      {choosing && (
        <Sheet title="Report on" list onClose={() => setChoosing(false)}>
          <ItemChooser
            onChoose={(item) => choose(item.id)}
            header={
              <Card flush>
                <Row icon="view-list-outline" title="All items" onPress={() => choose(undefined)} />
              </Card>
            }
          />
        </Sheet>
      )}
    </Card>
  );
}
