import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROUND, SPACE, type Tone } from '../constants/theme';
import { useTint } from '../hooks/useHue';
import { Icon, type IconName } from './Icon';
import { Cluster, Column, Line } from './layout';
import { Txt } from './Txt';

const TONE_ICONS: Record<Tone, IconName> = {
  danger: 'alert-circle-outline',
  warning: 'alert-outline',
  good: 'check-circle-outline',
  neutral: 'information-outline',
};

interface Props {
  message: string;
  detail?: string;
  /** `danger` is a refusal and `warning` is advice. Without a tone it takes the screen's hue. */
  tone?: Tone;
  icon?: IconName;
  /** Compact buttons that answer the message. */
  children?: ReactNode;
  /** The buttons stand beside a short message, where they fit. */
  inline?: boolean;
}

export function Callout({ message, detail, tone, icon, children, inline }: Props) {
  const { ink, soft } = useTint(tone);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.callout, inline && styles.inline, { backgroundColor: soft }]}>
      <Line gap="sm" style={[styles.text, inline && styles.inlineText]}>
        <Icon name={icon ?? TONE_ICONS[tone ?? 'neutral']} color={ink} />
        <Column gap="xxs" grow>
          <Txt variant="label" color={ink}>
            {message}
          </Txt>
          {detail ? (
            <Txt variant="meta" color={ink}>
              {detail}
            </Txt>
          ) : null}
        </Column>
      </Line>
      {children ? <Cluster style={styles.buttons}>{children}</Cluster> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { padding: SPACE.md, gap: SPACE.sm, borderRadius: ROUND.control },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: SPACE.sm },
  inlineText: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  buttons: { maxWidth: '100%' },
  text: { alignItems: 'flex-start' },
});
