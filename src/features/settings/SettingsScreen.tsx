import { WARNING_WINDOWS } from '@/config/limits';
import { BackupSettings } from '@/features/backup/components/BackupSettings';
import { NoticeSettings } from '@/features/notifications/components/NoticeSettings';
import { PrivacyNote } from '@/features/privacy/PrivacyNote';
import { useSettings } from '@/providers/CalendarProvider';
import { useChangeSettings } from '@/providers/settings';
import { ChipChoice } from '@/shared/components/Chip';
import { Card, Column, SectionTitle } from '@/shared/components/layout';
import { Screen } from '@/shared/components/Screen';
import { Txt } from '@/shared/components/Txt';

import { CurrencySettings } from './CurrencySettings';
import { DateOrderSettings } from './DateOrderSettings';
import { ImportExportSettings } from './ImportExportSettings';
import { ShopSettings } from './ShopSettings';

const WINDOWS = WARNING_WINDOWS.map((days) => ({ value: days as number, label: `${days} days` }));

const NOT_PROVIDED = ['Food manufacturing or raw-material management', 'Fridge or freezer temperature logs', 'Accounting'];

export function SettingsScreen() {
  const change = useChangeSettings();
  const { warnDays } = useSettings();
  return (
    <Screen tab hue="blue" icon="cog-outline" title="Settings" subtitle="Warnings, files and backups">
      <SectionTitle>Warnings</SectionTitle>
      <Card>
        <Column gap="xxs">
          <Txt variant="strong">Warning window</Txt>
          <Txt variant="meta">A lot counts as due this long before it expires.</Txt>
        </Column>
        <ChipChoice label="Warning window" options={WINDOWS} value={warnDays} onChange={(days) => change({ warnDays: days })} />
      </Card>
      <NoticeSettings />
      <SectionTitle>Your shop</SectionTitle>
      <ShopSettings />
      <CurrencySettings />
      <DateOrderSettings />
      <SectionTitle>Backup</SectionTitle>
      <BackupSettings />
      <SectionTitle>Spreadsheets</SectionTitle>
      <ImportExportSettings />
      <SectionTitle>Privacy</SectionTitle>
      <PrivacyNote />
      <SectionTitle>What this app does not do</SectionTitle>
      <Card>
        <Txt variant="meta">{NOT_PROVIDED.map((thing) => `• ${thing}`).join('\n')}</Txt>
        <Txt variant="meta">It is a record-keeping aid, and does not replace your legal obligations as a food business.</Txt>
      </Card>
    </Screen>
  );
}
