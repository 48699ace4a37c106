import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { useLedger } from '@/providers/LedgerProvider';
import { useRead } from '@/providers/reads';
import { files } from '@/services/files/files';
import { Button } from '@/shared/components/Button';
import { confirm } from '@/shared/components/dialog';
import { Card } from '@/shared/components/layout';
import { Callout } from '@/shared/components/Callout';
import { Screen } from '@/shared/components/Screen';
import { Blank, Progress } from '@/shared/components/states';
import { toast } from '@/shared/components/toast';
import { Txt } from '@/shared/components/Txt';
import { useAction } from '@/shared/hooks/useAction';
import { useParams } from '@/shared/hooks/useParams';
import { formatInstant } from '@/shared/utils/day';
import { goBack } from '@/shared/utils/navigation';
import { countOf } from '@/shared/utils/numbers';

import { holdsNothing, RestoreReview } from './components/RestoreReview';
import { readTotals } from './data/backup.repository';
import { useRestoreFile } from './hooks/useRestoreFile';
import { checkBackup, dropRestore, replaceWith, useRestoreStep } from './restoreFlow';
import type { StagedBackup } from './stageBackup';
import type { Totals } from './types';

const UNCHANGED = 'Nothing on this phone has been changed.';

function confirmReplacing(present: Totals, backup: StagedBackup): Promise<boolean> {
  return confirm({
    title: 'Replace everything?',
    message:
      `The ${countOf(present.items, 'item')} and ${countOf(present.movements, 'movement')} on this phone are replaced by the ` +
      `backup of ${formatInstant(backup.createdAt)}, with its photos, counts and settings. This cannot be undone.`,
    action: 'Replace with the backup',
    danger: true,
  });
}

export function RestoreScreen() {
  const { uri } = useParams<'uri'>();
  const { database } = useLedger();
  const state = useRestoreStep(({ current }) => current);
  const present = useRead(['totals'], readTotals);
  const chooseFile = useRestoreFile();
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    if (uri) checkBackup(database, () => files.open(uri));
  }, [database, uri]);
  useEffect(() => dropRestore, []);
  usePreventRemove(state.step === 'replace' && !restored, () => undefined);
  useEffect(() => {
    // Every screen under this one shows a record of the data that has just gone.
    if (restored) router.dismissTo('/');
  }, [restored]);

  const restore = useAction(async (backup: StagedBackup, totals: Totals) => {
    if (!holdsNothing(totals) && !(await confirmReplacing(totals, backup))) return;
    await replaceWith(backup);
    toast(`Restored the backup of ${formatInstant(backup.createdAt)}`);
    setRestored(true);
  });

  const screen = { hue: 'blue', icon: 'backup-restore', title: 'Restore', subtitle: 'Bring back a backup' } as const;
  switch (state.step) {
    case 'choose':
      return (
        <Screen {...screen} footer={<Button label="Choose backup" icon="folder-open-outline" onPress={chooseFile} />}>
          {state.refusal ? <Callout tone="danger" message={state.refusal} detail={UNCHANGED} /> : null}
          <Blank
            icon="backup-restore"
            title="Choose a .zaego file"
            message="The whole file is checked first. You see what it holds before anything is replaced."
          />
        </Screen>
      );
    case 'check':
      return (
        <Screen {...screen} footer={<Button label="Cancel" variant="secondary" onPress={goBack} />}>
          <Card>
            <Progress label={state.share < 0.95 ? 'Reading the backup' : 'Checking its figures'} done={state.share} total={1} />
            <Txt variant="meta">{UNCHANGED}</Txt>
          </Card>
        </Screen>
      );
    case 'review':
      return (
        <Screen
          {...screen}
          error={restore.error && `${restore.error} ${UNCHANGED}`}
          footer={
            <Button label="Restore" disabled={!present} onPress={() => present && void restore.run(state.backup, present)} />
          }>
          <RestoreReview backup={state.backup} present={present} />
        </Screen>
      );
    case 'replace':
      return (
        <Screen {...screen}>
          <Card>
            <Progress label="Restoring" done={state.share} total={1} />
            <Txt variant="meta">If the app closes now, it opens with either all the old data or all the new.</Txt>
          </Card>
        </Screen>
      );
  }
}
