import { ChipChoice } from '@/shared/components/Chip';
import { Card } from '@/shared/components/layout';
import { Pill } from '@/shared/components/Pill';
import { Row } from '@/shared/components/Row';
import { Sheet } from '@/shared/components/Sheet';
import { Txt } from '@/shared/components/Txt';

import type { Layout } from '../columns/layout';
import { roleChoices, type Role } from '../columns/roles';
import { headerChoices } from '../columns/samples';
import type { Source } from '../reader/types';

interface Choosing<Choice> {
  onChoose(choice: Choice): void;
  onClose(): void;
}

type RoleProps = Choosing<Role | null> & { layout: Layout; name: string; samples: string; role?: Role };

export function RoleSheet({ layout, name, samples, role, onChoose, onClose }: RoleProps) {
  function choose(value: Role | '') {
    onChoose(value || null);
    onClose();
  }
  return (
    <Sheet title={`What is “${name}”?`} onClose={onClose}>
      <Txt variant="meta">{samples}</Txt>
      <ChipChoice label="What the column holds" options={roleChoices(layout.kind)} value={role ?? ''} onChange={choose} />
    </Sheet>
  );
}

export function HeaderSheet({ found, headerAt, onChoose, onClose }: Choosing<number> & { found: Source; headerAt: number }) {
  function choose(at: number) {
    if (at !== headerAt) onChoose(at);
    onClose();
  }
  return (
    <Sheet title="Which row has the headings?" onClose={onClose}>
      <Card flush>
        {headerChoices(found).map(({ at, name, text }) => (
          <Row
            key={at}
            title={name}
            meta={text}
            trailing={at === headerAt ? <Pill label="Chosen" /> : undefined}
            onPress={() => choose(at)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
