import { useState } from 'react';

import { ItemChooser } from '@/features/items/components/ItemChooser';
import { Button } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';
import { Card } from '@/shared/components/layout';
import { Row } from '@/shared/components/Row';
import { Sheet } from '@/shared/components/Sheet';
import { Txt } from '@/shared/components/Txt';
import { TEXT_SCALE } from '@/shared/constants/theme';
import { MaxTextScale } from '@/shared/hooks/useTextSize';
import { formatExpiry } from '@/stock/rules/expiry';
import { printedBarcode } from '@/stock/rules/gtin';
import { lotTitle } from '@/stock/rules/lotIdentity';
import type { Item } from '@/stock/types';

import { newItemDestination, type NewItemDestination } from '../destinations';
import { useLinking } from '../hooks/useLinking';
import type { UnclaimedMatch } from '../lookUp';
import { PackSizeForm } from './PackSizeForm';

interface Props {
  match: UnclaimedMatch;
  /** The item that the form is open on. */
  openItemId?: number;
  /** It interrupts a run of codes. */
  adding?: boolean;
  onLinked(item: Item): void;
  onNewItem?(destination: NewItemDestination): void;
  onClose(): void;
}

/** For a barcode that no active item has. Whichever way is chosen, the code's lot and date go along. */
export function UnknownBarcodeSheet({ match, openItemId, adding, onLinked, onNewItem, onClose }: Props) {
  const [choosing, setChoosing] = useState(false);
  const { offered, sizing, choose, leaveSizing, link } = useLinking(match, openItemId, onLinked);
  const { gtin, item: archived, likelyItem, lotNo, expiry } = match;
  const failure = link.error && <Callout tone="danger" message={link.error} />;

  if (sizing) {
    return (
      <Sheet title={sizing.name} onClose={leaveSizing} footer={failure}>
        <PackSizeForm item={sizing} gtin={gtin} busy={link.busy} onLink={(pack) => link.run(sizing, pack)} />
      </Sheet>
    );
  }
  if (choosing) {
    return (
      <Sheet list title="Link to an item" onClose={() => setChoosing(false)} footer={failure}>
        <ItemChooser onChoose={choose} />
      </Sheet>
    );
  }

  const actions = (
    <>
      {failure}
      {offered && (
        <Button
          label={offered.archived ? 'Bring it back' : `Link to ${offered.name}`}
          busy={link.busy}
          onPress={() => choose(offered)}
        />
      )}
      {onNewItem && (
        <Button
          label="New item"
          variant={offered ? 'secondary' : 'primary'}
          onPress={() => onNewItem(newItemDestination(match))}
        />
      )}
      <Button
        label={offered ? 'Link to another item' : 'Link to an item'}
        variant={offered && onNewItem ? 'quiet' : offered || onNewItem ? 'secondary' : 'primary'}
        onPress={() => setChoosing(true)}
      />
    </>
  );
  const carried = [lotNo && lotTitle({ lotNo }), expiry && formatExpiry(expiry)].filter(Boolean).join(' · ');
  return (
    <Sheet title={archived ? 'Archived item' : 'New barcode'} onClose={onClose} footer={actions}>
      <Card flush>
        {/* Fourteen digits must fit on one line. */}
        <MaxTextScale value={TEXT_SCALE.stacked}>
          <Row icon="barcode" title={printedBarcode(gtin)} meta={carried} />
        </MaxTextScale>
      </Card>
      <Txt>
        {archived ? `This is the barcode of ${archived.name}, which is archived.` : 'No item has this barcode yet.'}
        {likelyItem && ` It looks like a case of ${likelyItem.name}.`}
      </Txt>
      {adding && <Callout tone="warning" message="Scanning is paused. A code that you scan now is not added." />}
    </Sheet>
  );
}
