import { useState } from 'react';

import { useSettings } from '@/providers/CalendarProvider';
import { Card } from '@/shared/components/layout';
import { Row } from '@/shared/components/Row';
import { formatInstant } from '@/shared/utils/day';

import { useRestoreFile } from '../hooks/useRestoreFile';
import { BackupSheet } from './BackupSheet';

export const lastBackupWords = (at: string | null) => (at ? `Last backup: ${formatInstant(at)}` : 'No backup yet');

export function BackupSettings() {
  const { lastBackupAt } = useSettings();
  const restoreFile = useRestoreFile();
  const [backingUp, setBackingUp] = useState(false);
  return (
    <Card flush>
      <Row
        icon="content-save-outline"
        title="Create backup"
        meta={lastBackupWords(lastBackupAt)}
        onPress={() => setBackingUp(true)}
      />
      <Row icon="backup-restore" title="Restore backup" meta="Replaces everything on this phone" onPress={restoreFile} />
      {backingUp && <BackupSheet onClose={() => setBackingUp(false)} />}
    </Card>
  );
}
