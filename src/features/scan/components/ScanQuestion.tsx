import { useEffect } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { DoubleTapCover } from '@/shared/components/DoubleTapCover';
import { Column } from '@/shared/components/layout';
import { pageStyles } from '@/shared/components/Screen';
import { Txt } from '@/shared/components/Txt';
import { SPACE } from '@/shared/constants/theme';
import { useTheme } from '@/shared/hooks/useTheme';
import { countOf } from '@/shared/utils/numbers';

import type { OpenQuestion } from '../hooks/useScanQuestion';

/** Lies over the camera until it is answered. `behind` is the number of codes that wait for that. */
export function ScanQuestion({ question, behind }: { question: OpenQuestion; behind: number }) {
  const { title, message, choices, cancel = 'Cancel', settle } = question;
  const { color } = useTheme();
  // The focus stays in the field, so a screen reader would not come upon it.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: color.surface }]}>
      <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={[pageStyles.content, styles.content]}>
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
