import { pickPhoto } from '@/services/photos/pickPhoto';
import { Chip } from '@/shared/components/Chip';
import { attempt } from '@/shared/components/dialog';
import { Cluster, Column, Line } from '@/shared/components/layout';
import { Txt } from '@/shared/components/Txt';
import { SPACE } from '@/shared/constants/theme';

import type { PhotoDraft } from '../saveItem';
import { ItemPhoto } from './ItemPhoto';

interface Props {
  value: PhotoDraft;
  onChange(value: PhotoDraft): void;
  /** Runs the picker, during which the app is out of view. */
  around(pick: () => Promise<string | null>): Promise<string | null>;
}

export function PhotoField({ value, onChange, around }: Props) {
  const pick = (source: 'camera' | 'library') =>
    attempt('No photo was added', async () => {
      const pendingUri = await around(() => pickPhoto(source));
      if (pendingUri) onChange({ stored: null, pendingUri });
    });
  return (
    <Column gap="xs">
      <Txt variant="label">Photo</Txt>
      <Line>
        <ItemPhoto photo={value.stored} pendingUri={value.pendingUri} size={SPACE.vast} />
        <Column grow>
          <Cluster>
            <Chip icon="camera-outline" label="Camera" onPress={() => pick('camera')} />
            <Chip icon="image-outline" label="Library" onPress={() => pick('library')} />
            {(value.stored ?? value.pendingUri) && (
              <Chip icon="close" label="Remove photo" onPress={() => onChange({ stored: null, pendingUri: null })} />
            )}
          </Cluster>
        </Column>
      </Line>
    </Column>
  );
}
