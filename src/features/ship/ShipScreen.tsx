import { FormLoader, type FormStart } from '@/features/recordForm/components/FormLoader';
import { ListScreen } from '@/features/recordForm/components/ListScreen';
import { useRecordForm } from '@/features/recordForm/hooks/useRecordForm';

import { SplitScreen } from './components/SplitScreen';
import type { ShipFacts } from './data/ship.repository';
import { ORDER } from './orderKind';
import type { ShipLine } from './shipLine';

export function ShipScreen() {
  return <FormLoader kind={ORDER}>{(opened) => <Order {...opened} />}</FormLoader>;
}

function Order({ start, params }: FormStart<ShipLine, ShipFacts>) {
  const form = useRecordForm(ORDER, start, params);
  const { step, current } = form.draft;
  const entry = step === 'line' && form.entries.find(({ line }) => line.number === current);
  return entry ? <SplitScreen key={current} form={form} entry={entry} /> : <ListScreen form={form} />;
}
