import { PagedList } from '@/shared/components/PagedList';
import { Row } from '@/shared/components/Row';
import { Sheet } from '@/shared/components/Sheet';
import { formatDay } from '@/shared/utils/day';
import { formatQuantity } from '@/stock/rules/quantity';
import type { Measure } from '@/stock/types';
import type { TracedParty } from '@/stock/commands/trace';

interface Props {
  title: string;
  party: TracedParty;
  measure: Measure;
  onOpen(recordId: number): void;
  onClose(): void;
}

/** The records behind one party's row of a trace. */
export function PartyRecords({ title, party, measure, onOpen, onClose }: Props) {
  return (
    <Sheet list title={title} onClose={onClose}>
      <PagedList
        rows={party.records}
        keyOf={(record) => record.id}
        renderRow={({ id, day, reference, qty }) => (
          <Row
            title={formatDay(day)}
            meta={reference ?? undefined}
            amount={formatQuantity(qty, measure)}
            unit={measure.unit}
            onPress={() => onOpen(id)}
          />
        )}
      />
    </Sheet>
  );
}
