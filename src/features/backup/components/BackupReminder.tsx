import { useState } from 'react';

import { BACKUP_REMINDER_DAYS } from '@/config/backup';
import { useSettings, useToday } from '@/providers/CalendarProvider';
import { useRead } from '@/providers/reads';
import { Button } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';

import { readBackupOverdue } from '../data/backup.repository';
import { lastBackupWords } from './BackupSettings';
import { BackupSheet } from './BackupSheet';

export function BackupReminder() {
  const today = useToday();
  const { lastBackupAt } = useSettings();
  const overdue = useRead(['backup overdue', today], (sql) => readBackupOverdue(sql, today));
  const [backingUp, setBackingUp] = useState(false);
  if (!overdue && !backingUp) return null;
  return (
    <Callout
      tone="warning"
      icon="content-save-alert-outline"
      message={`For ${BACKUP_REMINDER_DAYS} days or more, your changes have been only on this phone`}
      detail={lastBackupWords(lastBackupAt)}>
      <Button label="Create backup" variant="secondary" compact onPress={() => setBackingUp(true)} />
      {backingUp && <BackupSheet onClose={() => setBackingUp(false)} />}
    </Callout>
  );
}
