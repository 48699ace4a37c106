import { router } from 'expo-router';

import { readHead } from '@/features/history/data/heads.repository';
import { readItem } from '@/features/items/data/items.repository';
import { usePages, useRead } from '@/providers/reads';
import { Button } from '@/shared/components/Button';
import { Pending } from '@/shared/components/Pending';
import { Blank } from '@/shared/components/states';
import { useParams } from '@/shared/hooks/useParams';
import { idParam } from '@/shared/utils/navigation';

import { LabelsForm } from './components/LabelsForm';
import { readDeliveredLots, readLabelLots, type LabelLot } from './data/labels.repository';
import { LABELS_LOOK } from './look';

export function LabelsScreen() {
  const params = useParams<'itemId' | 'recordId'>();
  const recordId = idParam(params.recordId);
  return recordId === undefined ? <ItemLabels itemId={idParam(params.itemId) ?? 0} /> : <DeliveryLabels recordId={recordId} />;
}

function ItemLabels({ itemId }: { itemId: number }) {
  const item = useRead(['item', itemId], (sql) => readItem(sql, itemId));
  const pages = usePages<LabelLot>(['labelLots', itemId], (sql, after) => readLabelLots(sql, itemId, after));
  if (!item) return <Pending record={item} what="item" look={LABELS_LOOK} />;
  const empty = (
    <Blank icon="tag-off-outline" title="No lots in stock" message="A label belongs to a lot, so receive some stock first.">
      {!item.archived && (
        <Button hue="orange" label="Receive" onPress={() => router.replace({ pathname: '/receive', params: { itemId } })} />
      )}
    </Blank>
  );
  return <LabelsForm title={item.name} pages={pages} empty={empty} />;
}

function DeliveryLabels({ recordId }: { recordId: number }) {
  const delivery = useRead(['head', recordId], (sql) => readHead(sql, recordId));
  const pages = usePages<LabelLot>(['deliveredLots', recordId], (sql, after) => readDeliveredLots(sql, recordId, after));
  if (!delivery) return <Pending record={delivery} what="delivery" look={LABELS_LOOK} />;
  const empty = <Blank icon="tag-off-outline" title="No lots in stock" message="Nothing of this delivery is left to label." />;
  return <LabelsForm mixed title={delivery.party ?? 'Delivery'} pages={pages} empty={empty} />;
}
