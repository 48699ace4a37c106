import type { TextInput } from 'react-native';

/**
 * Selects a field's text as it takes the focus, so that a new figure replaces the old. React Native's own
 * `selectTextOnFocus` cannot be trusted with a quantity: iOS skips it on a tap and on `autoFocus`, and Android selects
 * again, in the middle of typing, when the field is resized.
 */
export function selectAll(field: unknown, text: string): void {
  requestAnimationFrame(() => (field as TextInput).setSelection(0, text.length));
}
