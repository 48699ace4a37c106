import type { RefObject } from 'react';
import type { TextInput } from 'react-native';

/** Leads a hand scanner's keys to `field`. A phone needs no help: a tap on a button leaves the focus where it is. */
export function useStrayKeys(_field: RefObject<TextInput | null>, _wanted: boolean): void {}
