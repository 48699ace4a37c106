import { router } from 'expo-router';

import { FormLoader, type FormStart } from '@/features/recordForm/components/FormLoader';
import { ListScreen } from '@/features/recordForm/components/ListScreen';
import { useRecordForm } from '@/features/recordForm/hooks/useRecordForm';
import { Chip } from '@/shared/components/Chip';
import { Cluster } from '@/shared/components/layout';
import { countOf } from '@/shared/utils/numbers';

import { ReceiptScreen } from './components/ReceiptScreen';
import type { ReceiptFacts } from './data/receive.repository';
import { DELIVERY } from './deliveryKind';
import { costText, type ReceiptLine } from './receiptLine';

export function ReceiveScreen() {
  return <FormLoader kind={DELIVERY}>{(opened) => <Delivery {...opened} />}</FormLoader>;
}

function Delivery({ start, params }: FormStart<ReceiptLine, ReceiptFacts>) {
  const form = useRecordForm(DELIVERY, start, params);
  const { draft, entries } = form;
  const current = entries.find((entry) => entry.line.number === draft.current);
  if (current && draft.step === 'line') return <ReceiptScreen key={current.line.number} form={form} entry={current} />;

  const lastItem = current?.facts.item;
  const uncosted = entries.filter(({ line, facts }) => line.unitCost === '' && facts.lastCost !== null);
  return (
    <ListScreen
      form={form}
      onNewItem={router.push}
      chooserHeader={
        <Cluster>
          {lastItem?.lotTracking && (
            <Chip icon="plus" label={`Another lot of ${lastItem.name}`} onPress={() => form.choose(lastItem.id)} />
          )}
          <Chip icon="plus" label="New item" onPress={() => router.push('/item/edit')} />
        </Cluster>
      }
      offer={
        uncosted.length > 0 && (
          <Cluster>
            <Chip
              icon="history"
              label={`Use the last cost for ${countOf(uncosted.length, 'line')}`}
              onPress={() => uncosted.forEach(({ line, facts }) => draft.put({ ...line, unitCost: costText(facts.lastCost) }))}
            />
          </Cluster>
        )
      }
    />
  );
}
