import { useEffect } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';
import { DoubleTapCover } from '@/shared/components/DoubleTapCover';
import { Column } from '@/shared/components/layout';
import { pageStyles } from '@/shared/components/Screen';
import { Txt } from '@/shared/components/Txt';
import { SPACE } from '@/shared/constants/theme';
import { useTheme } from '@/shared/hooks/useTheme';
import { countOf } from '@/shared/utils/numbers';

import type { OpenQuestion } from '../hooks/useScanQuestion';

interface Props {
  question: OpenQuestion;
  /** How many codes wait for the answer. */
  behind: number;
  /** Earlier codes that were not added. The question covers their notice, and the scanner may be closed from here. */
  missed: readonly string[];
}

/** Lies over the camera until it is answered. */
export function ScanQuestion({ question, behind, missed }: Props) {
  const { title, message, choices, cancel = 'Cancel', settle } = question;
  const { color } = useTheme();
  // The focus stays in the field, so a screen reader would not come upon it.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: color.surface }]}>
      <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={[pageStyles.content, styles.content]}>
        {missed.length > 0 && (
          <Callout
            tone="warning"
            message={`${countOf(missed.length, 'code')} before this one not added`}
            detail={missed.slice(-3).join('\n')}
          />
        )}
        <Column gap="xxs">
          <Txt variant="heading" role="heading" aria-level={3}>
            {title}
          </Txt>
          <Txt>{message}</Txt>
          {behind > 0 && <Txt variant="meta">{`${countOf(behind, 'more code')} will be taken after this.`}</Txt>}
        </Column>
        <Column gap="sm">
          {choices.map(({ value, label }) => (
            <Button key={value} compact variant="secondary" label={label} onPress={() => settle(value)} />
          ))}
          <Button compact variant="quiet" label={cancel} onPress={() => settle(null)} />
        </Column>
      </ScrollView>
      <DoubleTapCover />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACE.md },
});
