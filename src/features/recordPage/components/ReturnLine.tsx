import { listed, lotWords } from '@/features/history/moveWords';
import { Button } from '@/shared/components/Button';
import { Field } from '@/shared/components/Field';
import { Column } from '@/shared/components/layout';
import { Panel } from '@/shared/components/Panel';
import { Pill } from '@/shared/components/Pill';
import { Toggle } from '@/shared/components/Toggle';
import { Txt } from '@/shared/components/Txt';
import type { Returnable } from '@/stock/commands/returnGoods';
import { valueOrFault } from '@/stock/refusal';
import { formatAmount, formatQuantity, quantityText } from '@/stock/rules/quantity';

import { readReturned, stillOut, type LineDraft } from '../returnDraft';

interface Props {
  line: Returnable;
  draft: LineDraft;
  onChange(draft: LineDraft): void;
}

export function ReturnLine({ line, draft, onChange }: Props) {
  const { item, lot, taken, returned } = line;
  const [qty, fault] = valueOrFault(readReturned(line, draft));
  const which = listed(item.name, lotWords(lot));
  const all = `All ${formatQuantity(stillOut(line), item)}`;
  return (
    <Panel role="group" aria-label={which}>
      <Column gap="xxs">
        <Txt variant="strong">{item.name}</Txt>
        <Txt variant="meta">
          {listed(
            lotWords(lot),
            `${formatAmount(taken, item)} shipped`,
            returned > 0 && `${formatQuantity(returned, item)} already back`,
          )}
        </Txt>
        {lot.held ? <Pill tone="warning" label="On hold" /> : null}
      </Column>
      {stillOut(line) > 0 && (
        <Field
          hideLabel
          large
          label={`Coming back: ${which}`}
          inputMode={item.fractional ? 'decimal' : 'numeric'}
          selectTextOnFocus
          placeholder="0"
          suffix={item.unit}
          value={draft.typed}
          error={fault}
          onChangeText={(typed) => onChange({ ...draft, typed })}
          accessory={
            <Button
              variant="secondary"
              label={all}
              spoken={`${all}: ${which}`}
              onPress={() => onChange({ ...draft, typed: quantityText(stillOut(line), item) })}
            />
          }
        />
      )}
      {qty ? (
        <Toggle
          label="Bin it"
          hint={draft.bin ? 'Written off as damaged.' : 'Otherwise it goes back into its lot.'}
          value={draft.bin}
          onChange={(bin) => onChange({ ...draft, bin })}
        />
      ) : null}
    </Panel>
  );
}
