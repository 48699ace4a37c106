import { useState, type ReactNode } from 'react';

import { useToday } from '@/providers/CalendarProvider';
import { useRead } from '@/providers/reads';
import { Pending } from '@/shared/components/Pending';
import { useParams } from '@/shared/hooks/useParams';
import type { ItemFacts, RecordDraft } from '@/store/recordDraft';

import { readStart, type FormParams } from '../data/start.repository';
import { FORM_LOOKS } from '../looks';
import type { FormKind, FormLine } from '../types';

export interface FormStart<Line extends FormLine, Facts extends ItemFacts> {
  start: Omit<RecordDraft<Line, Facts>, 'key'>;
  params: FormParams;
}

interface Props<Line extends FormLine, Facts extends ItemFacts> {
  kind: FormKind<Line, Facts, unknown>;
  children(opened: FormStart<Line, Facts>): ReactNode;
}

/** Reads what the link opens, once. From then on the form's own draft is the truth. */
export function FormLoader<Line extends FormLine, Facts extends ItemFacts>({ kind, children }: Props<Line, Facts>) {
  const params: FormParams = useParams();
  const today = useToday();
  const [start, setStart] = useState<FormStart<Line, Facts>['start']>();
  const read = useRead(['formStart', kind.kind, start ? null : params], async (sql) =>
    start ? null : readStart(sql, kind, params, today),
  );
  if (read && !start) setStart(read);
  if (start) return children({ start, params });
  const { noun, screen } = FORM_LOOKS[kind.kind];
  const what = params.itemId === undefined ? noun : params.lockedLotId === undefined ? 'item' : 'lot';
  return <Pending record={read === null ? null : undefined} what={what} look={screen} />;
}
