import { useState, type ReactNode } from 'react';

import { Button } from '@/shared/components/Button';
import { Field, type FieldProps } from '@/shared/components/Field';
import { Sheet } from '@/shared/components/Sheet';
import { useSheetGuard } from '@/shared/hooks/useLeaveGuard';
import { Refusal } from '@/stock/refusal';

interface Props<Value> {
  title: string;
  field: FieldProps;
  start?: string;
  read(typed: string): Value | Refusal;
  onGive(value: Value): void;
  onClose(): void;
  /** Above the field. */
  children?: ReactNode;
  /** Under the main button. */
  other?: ReactNode;
}

/** Asks for one typed value. */
export function ValueSheet<Value>({ title, field, start = '', read, onGive, onClose, children, other }: Props<Value>) {
  const [typed, setTyped] = useState(start);
  const [error, setError] = useState<string | null>(null);
  const close = useSheetGuard(typed !== start, onClose);
  function give() {
    const value = read(typed);
    if (value instanceof Refusal) setError(value.message);
    else onGive(value);
  }
  function change(text: string) {
    setTyped(text);
    setError(null);
  }
  const footer = (
    <>
      <Button label="Use this" onPress={give} />
      {other}
    </>
  );
  return (
    <Sheet title={title} onClose={close} footer={footer}>
      {children}
      <Field {...field} autoFocus value={typed} error={error} onChangeText={change} onSubmitEditing={give} />
    </Sheet>
  );
}
