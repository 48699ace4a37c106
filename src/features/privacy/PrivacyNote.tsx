import { Platform } from 'react-native';

import { IconTile } from '@/shared/components/Icon';
import { Card, Line } from '@/shared/components/layout';
import { Txt } from '@/shared/components/Txt';

const DEVICE = Platform.OS === 'web' ? 'in this browser' : 'on this phone';

const SYSTEM_COPIES = Platform.select({
  ios: 'The app asks iOS to leave them out of iCloud backups. To be certain, also turn this app off in your iCloud backup settings.',
  android: 'The app has no internet permission, and is left out of Google’s cloud backup.',
  default: 'Clearing this site’s data deletes them.',
});

export function PrivacyNote() {
  return (
    <Card>
      <Line>
        <IconTile name="shield-lock-outline" />
        <Txt variant="strong">Your data stays {DEVICE}</Txt>
      </Line>
      <Txt variant="meta">Your records and photos leave only in files that you share. {SYSTEM_COPIES}</Txt>
      <Txt variant="meta">No one else holds a copy, so make a backup now and then, and keep it somewhere safe.</Txt>
    </Card>
  );
}
