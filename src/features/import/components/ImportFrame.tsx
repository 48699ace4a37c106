import { Card } from '@/shared/components/layout';
import { Screen, type ScreenProps } from '@/shared/components/Screen';
import { Progress } from '@/shared/components/states';
import { Txt } from '@/shared/components/Txt';
import type { ImportKind } from '@/stock/import/types';

const HUES = { items: 'blue', opening: 'blue', in: 'orange', out: 'emerald' } as const;

/** The screen that every step of an import is shown in. Once the kind of list is known, it has the hue of buying or selling. */
export function ImportFrame({ kind = 'items', ...props }: Omit<ScreenProps, 'hue' | 'icon' | 'title'> & { kind?: ImportKind }) {
  return <Screen hue={HUES[kind]} icon="file-import-outline" title="Import" {...props} />;
}

export function ImportProgress({ label, share, note }: { label: string; share: number; note: string }) {
  return (
    <ImportFrame>
      <Card>
        <Progress label={label} done={share} total={1} />
        <Txt variant="meta">{note}</Txt>
      </Card>
    </ImportFrame>
  );
}
