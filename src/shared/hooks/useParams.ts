import { useRoute } from 'expo-router';

/** The screen's parameters as they were given. `useLocalSearchParams` decodes them a second time, which turns lot "A%41" into "AA". */
export function useParams<Name extends string>(): Partial<Record<Name, string>> {
  const given = Object.entries(useRoute().params ?? {}).filter(([, value]) => value !== undefined);
  return Object.fromEntries(given.map(([name, value]) => [name, String(value)])) as Partial<Record<Name, string>>;
}
