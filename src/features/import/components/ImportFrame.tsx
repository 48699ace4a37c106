import { Card } from '@/shared/components/layout';
import { Screen, type ScreenProps } from '@/shared/components/Screen';
import { Progress } from '@/shared/components/states';
import { Txt } from '@/shared/components/Txt';

/** The screen that every step of an import is shown in. */
export function ImportFrame(props: Omit<ScreenProps, 'hue' | 'icon' | 'title'>) {
  return <Screen hue="blue" icon="file-import-outline" title="Import" {...props} />;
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
