import { assign, columnName, roleAt, type Layout } from '@/features/import/columns/layout';
import { roleChoices } from '@/features/import/columns/roles';
import { headerChoices, sampledColumns } from '@/features/import/columns/samples';
import { layoutUnder } from '@/features/import/columns/suggest';
import { KIND_WORDS, KINDS } from '@/features/import/kinds';
import type { Source } from '@/features/import/reader/types';

import { element } from './dom';

/** Its id lets it take the focus back when the page is drawn again. */
function choice<Value>(
  id: string,
  label: string,
  options: readonly { value: Value; label: string }[],
  chosen: Value,
  onChange: (value: Value) => void,
) {
  const select = element(
    'select',
    { id },
    ...options.map((option) => element('option', { selected: option.value === chosen }, option.label)),
  );
  select.onchange = () => onChange(options[select.selectedIndex]?.value as Value);
  return element('div', { className: 'choice' }, element('label', { htmlFor: id }, label), select);
}

/** The app's columns step. */
export function columnsView(source: Source, layout: Layout, open: boolean, onChange: (layout: Layout) => void): HTMLElement {
  const kinds = [
    ...(layout.kind ? [] : [{ value: null, label: 'Choose…' }]),
    ...KINDS.map((kind) => ({ value: kind, label: KIND_WORDS[kind].name })),
  ];
  const headers = headerChoices(source).map(({ at, name, text }) => ({ value: at, label: `${name}: ${text}` }));
  const columns = sampledColumns(source, layout).map(({ column, samples }) => {
    const view = choice(
      `column-${column}`,
      columnName(layout, column),
      roleChoices(layout.kind),
      roleAt(layout, column) ?? '',
      (role) => onChange(assign(layout, column, role || null)),
    );
    view.append(element('p', {}, samples));
    return view;
  });
  return element(
    'details',
    { className: 'card', open },
    element('summary', {}, layout.origin ? `Columns: recognised as ${layout.origin}` : 'Columns'),
    element(
      'div',
      { className: 'choices' },
      choice('kind', 'What is this list?', kinds, layout.kind, (kind) => onChange({ ...layout, kind })),
      choice('header', 'Headings are in', headers, layout.headerAt, (at) => onChange(layoutUnder(source, at))),
    ),
    element('div', { className: 'choices' }, ...columns),
  );
}
