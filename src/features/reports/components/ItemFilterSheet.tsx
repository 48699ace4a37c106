import { ItemChooser } from '@/features/items/components/ItemChooser';
import { Card } from '@/shared/components/layout';
import { Row } from '@/shared/components/Row';
import { Sheet } from '@/shared/components/Sheet';

interface Props {
  /** Undefined stands for all items. */
  onChoose(itemId: number | undefined): void;
  onClose(): void;
}

export function ItemFilterSheet({ onChoose, onClose }: Props) {
  function choose(itemId: number | undefined) {
    onClose();
    onChoose(itemId);
  }
  return (
    <Sheet title="Report on" list onClose={onClose}>
      <ItemChooser
        onChoose={(item) => choose(item.id)}
        header={
          <Card flush>
            <Row icon="view-list-outline" title="All items" onPress={() => choose(undefined)} />
          </Card>
        }
      />
    </Sheet>
  );
}
