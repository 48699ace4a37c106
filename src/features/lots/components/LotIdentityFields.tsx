import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { Field } from '@/shared/components/Field';

import type { ExpiryDraft } from '../expiryDraft';
import { ExpiryField } from './ExpiryField';

export interface IdentityDraft {
  lotNo: string;
  expiry: ExpiryDraft;
}

interface Props {
  itemId: number;
  value: IdentityDraft;
  onChange(changes: Partial<IdentityDraft>): void;
  /** The expiry has been given: move the focus on. */
  onDone?(): void;
  autoFocus?: boolean;
  /** False where the form warns of a doubtful date itself. */
  warns?: boolean;
  /** Beside the lot number. */
  accessory?: ReactNode;
}

/** A lot's number and expiry, asked for in the same way wherever a lot is named. */
export function LotIdentityFields({ itemId, value, onChange, onDone, autoFocus, warns, accessory }: Props) {
  const expiry = useRef<TextInput>(null);
  return (
    <>
      <Field
        label="Lot number"
        placeholder="If the pack has one"
        autoCapitalize="characters"
        autoFocus={autoFocus}
        enterKeyHint="next"
        submitBehavior="submit"
        value={value.lotNo}
        onChangeText={(lotNo) => onChange({ lotNo })}
        onSubmitEditing={() => expiry.current?.focus()}
        accessory={accessory}
      />
      <ExpiryField
        ref={expiry}
        itemId={itemId}
        value={value.expiry}
        onChange={(draft) => onChange({ expiry: draft })}
        onDone={onDone}
        warns={warns}
      />
    </>
  );
}
