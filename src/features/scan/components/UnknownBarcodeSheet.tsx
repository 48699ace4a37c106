import type { Href } from 'expo-router';
import { useState } from 'react';

import { ItemChooser } from '@/features/items/components/ItemChooser';
import { useLedger } from '@/providers/LedgerProvider';
import { Button } from '@/shared/components/Button';
import { confirm } from '@/shared/components/dialog';
import { Card } from '@/shared/components/layout';
import { Callout } from '@/shared/components/Callout';
import { Row } from '@/shared/components/Row';
import { Sheet } from '@/shared/components/Sheet';
import { toast } from '@/shared/components/toast';
import { Txt } from '@/shared/components/Txt';
import { useAction } from '@/shared/hooks/useAction';
import { bringBackItem, editItem } from '@/stock/commands/items';
import { formatExpiry } from '@/stock/rules/expiry';
import { lotTitle } from '@/stock/rules/lotIdentity';
import type { Item } from '@/stock/types';

import { goodsDestination, newItemDestination } from '../destinations';
import { barcodeLink } from '../linkBarcode';
import type { GoodsMatch } from '../lookUp';

interface Props {
  match: GoodsMatch;
  gtin: string;
  onGo(destination: Href): void;
  onClose(): void;
}

/** For a barcode that no active item has. Whichever way is chosen, the code's lot and date go along. */
export function UnknownBarcodeSheet({ match, gtin, onGo, onClose }: Props) {
  const ledger = useLedger();
  const [choosing, setChoosing] = useState(false);
  const { item: archived, likelyItem, lotNo, expiry } = match;

  const adopt = useAction(async (item: Item) => {
    if (item.archived) {
      await bringBackItem(ledger, item.id);
    } else {
      const { field, value } = barcodeLink(gtin, item);
      const message = `${item.name} has the barcode ${item[field]}. Scanning that one will no longer find it.`;
      if (item[field] && !(await confirm({ title: 'Replace its barcode?', message, action: 'Replace' }))) return;
      await editItem(ledger, item.id, { [field]: value });
      toast(`Barcode linked to ${item.name}`);
    }
    onGo(goodsDestination(match, item.id));
  });
  const failure = adopt.error && <Callout tone="danger" message={adopt.error} />;

  if (choosing) {
    return (
      <Sheet list title="Link to an item" onClose={() => setChoosing(false)} footer={failure}>
        <ItemChooser onChoose={adopt.run} />
      </Sheet>
    );
  }

  const offered = archived ?? likelyItem;
  const actions = (
    <>
      {failure}
      {offered && (
        <Button
          label={archived ? 'Bring it back' : `Link to ${offered.name}`}
          busy={adopt.busy}
          onPress={() => adopt.run(offered)}
        />
      )}
      <Button
        label="New item"
        variant={offered ? 'secondary' : 'primary'}
        onPress={() => onGo(newItemDestination(match, gtin))}
      />
      <Button
        label={offered ? 'Link to another item' : 'Link to an item'}
        variant="secondary"
        onPress={() => setChoosing(true)}
      />
    </>
  );
  const carried = [lotNo && lotTitle({ lotNo }), expiry && formatExpiry(expiry)].filter(Boolean).join(' · ');
  return (
    <Sheet title={archived ? 'Archived item' : 'New barcode'} onClose={onClose} footer={actions}>
      <Card flush>
        <Row icon="barcode" title={barcodeLink(gtin).value} meta={carried} />
      </Card>
      <Txt>
        {archived ? `This is the barcode of ${archived.name}, which is archived.` : 'No item has this barcode yet.'}
        {likelyItem && ` It looks like a case of ${likelyItem.name}.`}
      </Txt>
    </Sheet>
  );
}
