import { rememberedOf } from '@/features/import/columns/remembered';
import { speaksForItself, suggestLayout, type Suggestion } from '@/features/import/columns/suggest';
import { readDelimited } from '@/features/import/reader/delimited';
import { readList } from '@/features/import/reader/list';
import { Question, type Source } from '@/features/import/reader/types';
import { localDay } from '@/shared/utils/day';
import { messageOf } from '@/shared/utils/errors';

import { columnsView } from './columnsView';
import { buttons, byId, callout, element } from './dom';
import { listView } from './listView';
import { storedLayouts, storeLayout } from './storedLayouts';

const pasted = byId<HTMLTextAreaElement>('pasted');
const result = byId('result');

const refusalView = (error: unknown) => [callout('danger', messageOf(error))];

async function outcomeView(source: Source, reading: Suggestion): Promise<HTMLElement[]> {
  const { layout, answers } = reading;
  const list = await readList(source, layout, { today: localDay(new Date()), answers });
  if (list instanceof Question) {
    const answer = (value: string) => draw(view(source, { ...reading, answers: { ...answers, [list.id]: value } }));
    const options = list.options.map(({ value, label }) => element('button', { onclick: () => answer(value) }, label));
    return [callout('warning', list.message), buttons(...options)];
  }
  return listView(list, () => {
    const choice = !speaksForItself(source, layout.headerAt) && rememberedOf(reading, storedLayouts(), true);
    if (choice) storeLayout(choice);
  });
}

async function view(source: Source, reading: Suggestion): Promise<HTMLElement[]> {
  const columns = columnsView(source, reading.layout, !reading.settled, (layout) =>
    draw(view(source, { layout, answers: {}, settled: false })),
  );
  return [columns, ...(await outcomeView(source, reading).catch(refusalView))];
}

let latest: unknown;

/** Shows a view, unless a later one has been asked for meanwhile. */
async function draw(coming: Promise<HTMLElement[]>): Promise<void> {
  latest = coming;
  const children = await coming.catch(refusalView);
  if (latest !== coming) return;
  const focused = document.activeElement?.id ?? '';
  result.replaceChildren(...children);
  if (focused) document.getElementById(focused)?.focus();
}

async function firstView(text: string): Promise<HTMLElement[]> {
  if (text.trim() === '') return [];
  const source = await readDelimited(text);
  return view(source, suggestLayout(source, storedLayouts()));
}

// A list that is pasted again takes the place of the old one, or every row would be sent twice. A single cell is an edit.
pasted.onpaste = ({ clipboardData }) => {
  if (clipboardData?.getData('text').trim().includes('\n')) pasted.select();
};
// Choices were about the text as it was, so an edit drops them.
pasted.oninput = () => draw(firstView(pasted.value));
void draw(firstView(pasted.value));
