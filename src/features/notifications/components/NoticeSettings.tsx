import { Platform } from 'react-native';

import { useSettings } from '@/providers/CalendarProvider';
import { useChangeSettings } from '@/providers/settings';
import { scheduler } from '@/services/notifications/scheduler';
import { openSystemSettings } from '@/services/systemSettings';
import { Button } from '@/shared/components/Button';
import { attempt } from '@/shared/components/dialog';
import { Card, Column, Line } from '@/shared/components/layout';
import { Callout } from '@/shared/components/Callout';
import { Toggle } from '@/shared/components/Toggle';
import { Txt } from '@/shared/components/Txt';
import { WhenPicker } from '@/shared/components/WhenPicker';

import { useNoticeStatus } from '../noticeStatus';

const WEB_LIMIT = Platform.OS === 'web' ? ' In a browser they come only while this tab is open.' : '';

export function NoticeSettings() {
  const { notificationsOn, notifyTime, warnDays } = useSettings();
  const change = useChangeSettings();
  return (
    <Card>
      <Toggle
        label="Notifications"
        hint={`${warnDays} days before an expiry, on the day, and when stock runs low.${WEB_LIMIT}`}
        value={notificationsOn}
        onChange={(on) => change({ notificationsOn: on })}
      />
      {notificationsOn && (
        <>
          <Line>
            <Column grow>
              <Txt variant="strong">Notify at {notifyTime}</Txt>
            </Column>
            <WhenPicker mode="time" label="Change the time" start={notifyTime} onPick={(time) => change({ notifyTime: time })} />
          </Line>
          <Hindrance />
        </>
      )}
    </Card>
  );
}

/** Why notices will not come although they are switched on. */
function Hindrance() {
  const { access, fault, syncNow } = useNoticeStatus();
  if (fault) {
    return (
      <Callout tone="danger" message="Notifications could not be scheduled" detail={fault}>
        <Button compact variant="secondary" label="Try again" onPress={() => syncNow?.()} />
      </Callout>
    );
  }
  if (access === undefined || access === 'allowed') return null;
  return (
    <Callout tone="warning" message="Notifications are not allowed" detail="Home and the tabs still show what needs attention.">
      {access === 'askable' && (
        <Button
          compact
          label="Allow"
          onPress={() => attempt('Permission was not given', () => scheduler.askAccess().then(syncNow))}
        />
      )}
      <Button
        compact
        variant="secondary"
        label="Enable in system settings"
        onPress={() => attempt('Settings could not be opened', openSystemSettings)}
      />
    </Callout>
  );
}
