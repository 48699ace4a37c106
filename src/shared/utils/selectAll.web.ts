/** At once: react-native-web waits a moment, by when a fast key would be selected and typed over. */
export function selectAll(field: unknown, _text: string): void {
  (field as HTMLInputElement).select();
}
