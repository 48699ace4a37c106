import { useState, type ReactNode } from 'react';

import { Button } from '@/shared/components/Button';
import { Screen, type ScreenProps } from '@/shared/components/Screen';

import type { AnyForm } from '../hooks/useRecordForm';
import type { LineEntry } from '../types';
import { FormFooter } from './FormFooter';
import { HeadingFields, HeadingSheets, type HeadingSheet } from './HeadingFields';

interface Props extends Pick<ScreenProps, 'list' | 'toolbar' | 'action'> {
  form: AnyForm;
  entry: LineEntry;
  /** Above the buttons: what the line will do. */
  outcome: ReactNode;
  /** The line's fields, which are given what goes under them: the record's own fields while it is the only line. */
  children(rest: ReactNode): ReactNode;
}

/** One line, on a screen of its own. On its own it is the plain form for one item. */
export function LineScreen({ form, entry, outcome, children, ...layout }: Props) {
  const { draft, look, entries, save } = form;
  const { many, change } = draft;
  const [sheet, setSheet] = useState<HeadingSheet | null>(null);
  const another = {
    label: 'Add another',
    disabled: entry.view.request === null,
    onPress: () => change({ many: true, step: 'choose', untouched: null }),
  };
  const done = { label: 'Done', onPress: () => change({ step: 'list', untouched: null }) };
  return (
    <Screen
      {...look.screen}
      {...layout}
      title={entry.facts.item.name}
      subtitle={many ? `${look.screen.title} · line ${entries.indexOf(entry) + 1} of ${entries.length}` : look.screen.title}
      error={entry.view.fault ? null : save.error}
      footer={
        <FormFooter form={form} other={another} main={many ? done : undefined}>
          {outcome}
        </FormFooter>
      }>
      {children(
        many ? (
          <Button
            compact
            variant="quiet"
            icon="delete-outline"
            label="Remove this line"
            onPress={() => form.remove(entry.line.number)}
          />
        ) : (
          <HeadingFields form={form} onOpen={setSheet} />
        ),
      )}
      {sheet && <HeadingSheets form={form} sheet={sheet} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
