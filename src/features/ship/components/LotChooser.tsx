import { useState } from 'react';

import { LotRow } from '@/features/lots/components/LotRow';
import { Button } from '@/shared/components/Button';
import { SearchField } from '@/shared/components/Field';
import { Card } from '@/shared/components/layout';
import { PagedList } from '@/shared/components/PagedList';
import { Sheet } from '@/shared/components/Sheet';
import { Txt } from '@/shared/components/Txt';
import { foldText } from '@/shared/utils/text';
import { lotCaption } from '@/stock/rules/lotIdentity';
import type { Lot, Measure } from '@/stock/types';

/** More lots than fit on a screen. */
const WORTH_SEARCHING = 7;

interface Props {
  title: string;
  lots: readonly Lot[];
  measure: Measure;
  onChoose(lot: Lot): void;
  /** The lot in hand is not among them. */
  onUnlisted?(): void;
  onClose(): void;
}

export function LotChooser({ title, lots, measure, onChoose, onUnlisted, onClose }: Props) {
  const [search, setSearch] = useState('');
  const key = foldText(search);
  const rowOf = (lot: Lot) => <LotRow key={lot.id} lot={lot} measure={measure} onPress={() => onChoose(lot)} />;
  const footer = onUnlisted && <Button variant="secondary" label="I found a lot that is not listed" onPress={onUnlisted} />;
  // A few lots sit at the bottom of the screen, in reach of the thumb.
  if (lots.length <= WORTH_SEARCHING)
    return (
      <Sheet title={title} onClose={onClose} footer={footer}>
        <Card flush>{lots.map(rowOf)}</Card>
      </Sheet>
    );
  return (
    <Sheet list title={title} onClose={onClose} footer={footer}>
      <PagedList
        rows={key === '' ? lots : lots.filter((lot) => foldText(lotCaption(lot)).includes(key))}
        header={<SearchField label="Search lots" placeholder="Lot number or date" value={search} onChangeText={setSearch} />}
        keyOf={(lot) => lot.id}
        renderRow={rowOf}
        empty={<Txt variant="meta">No lot in stock matches.</Txt>}
      />
    </Sheet>
  );
}
