import { MissingScreen } from './MissingScreen';
import { Screen, type ScreenProps } from './Screen';
import { Busy } from './states';

/** The part of a screen's header that is known before its record has been read. */
export type ScreenLook = Pick<ScreenProps, 'hue' | 'icon' | 'title'>;

/** Stands in for a screen whose record is still being read (undefined), or does not exist (null). */
export function Pending({ record, what, look }: { record: null | undefined; what: string; look: ScreenLook }) {
  if (record === null) return <MissingScreen what={what} />;
  return (
    <Screen {...look} subtitle=" ">
      <Busy />
    </Screen>
  );
}
