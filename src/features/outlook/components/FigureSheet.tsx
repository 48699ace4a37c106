import { useState, type ReactNode } from 'react';

import { Button } from '@/shared/components/Button';
import { Field, type FieldProps } from '@/shared/components/Field';
import { Sheet } from '@/shared/components/Sheet';
import { useAction } from '@/shared/hooks/useAction';

interface Props {
  title: string;
  field: FieldProps;
  start: string;
  /** Stores the typed text, or throws why it cannot. */
  save(text: string): Promise<unknown>;
  onClose(): void;
  children?: ReactNode;
}

/** Asks for one figure. */
export function FigureSheet({ title, field, start, save, onClose, children }: Props) {
  const [text, setText] = useState(start);
  const saving = useAction(() => save(text).then(onClose));
  return (
    <Sheet title={title} onClose={onClose} footer={<Button label="Save" busy={saving.busy} onPress={saving.run} />}>
      <Field
        large
        selectTextOnFocus
        {...field}
        value={text}
        error={saving.error}
        onSubmitEditing={() => saving.run()}
        onChangeText={(typed) => {
          setText(typed);
          saving.clear();
        }}
      />
      {children}
    </Sheet>
  );
}
