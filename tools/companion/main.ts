import { readDelimited } from '@/features/import/reader/delimited';
import { readList, type ReadList } from '@/features/import/reader/list';
import { Question, type Answers } from '@/features/import/reader/types';
import { kindWords } from '@/features/import/words';
import { localDay } from '@/shared/utils/day';
import { messageOf } from '@/shared/utils/errors';
import { countOf } from '@/shared/utils/numbers';
import { Refusal } from '@/stock/refusal';
import type { Transfer } from '@/store/transfer.store';

import { showCodes } from './codeViewer';
import { byId, element, notice } from './dom';
import { fileText, partTexts, transferOf } from './payload';
import { rowsTable } from './rowsTable';

const pasted = byId<HTMLTextAreaElement>('pasted');
const result = byId('result');

function save(transfer: Transfer): void {
  const href = URL.createObjectURL(new Blob([fileText(transfer)], { type: 'application/json' }));
  element('a', { href, download: `${transfer.kind}-${localDay(new Date())}.json` }).click();
}

function sendButtons(transfer: Transfer): HTMLElement[] {
  const texts = partTexts(transfer);
  const saveButton = element('button', { onclick: () => save(transfer) }, 'Save file');
  if (texts instanceof Refusal) return [notice('warning', texts.message), element('div', { className: 'buttons' }, saveButton)];
  const label = `Show ${countOf(texts.length, 'QR code')}`;
  const showButton = element('button', { className: 'primary', onclick: () => showCodes(texts) }, label);
  return [element('div', { className: 'buttons' }, showButton, saveButton)];
}

function listView(list: ReadList): HTMLElement[] {
  const transfer = transferOf(list);
  const bad = list.rows.length - transfer.rows.length;
  const undated = list.rows.flatMap((row) => (row.values.qty && !('expiry' in row.values) ? row.line : []));
  const { message, detail } = kindWords(list);
  const undatedWords = `No expiry on ${countOf(undated.length, 'row')}, first row ${undated[0]}. The phone takes that only for an item with lot tracking off. Give a date, or write “none”.`;
  return [
    notice(
      'info',
      element('strong', {}, `${message}: ${countOf(transfer.rows.length, 'row')} ready. `),
      [detail, ...list.notes].join(' '),
    ),
    ...(bad > 0 ? [notice('danger', `${countOf(bad, 'bad row')} will not be sent. Mend the spreadsheet and paste again.`)] : []),
    ...(undated.length > 0 ? [notice('warning', undatedWords)] : []),
    ...(transfer.rows.length > 0 ? sendButtons(transfer) : []),
    rowsTable(list.rows),
  ];
}

function questionView({ id, message, options }: Question, answers: Answers): HTMLElement[] {
  const buttons = options.map(({ value, label }) =>
    element('button', { onclick: () => refresh({ ...answers, [id]: value }) }, label),
  );
  return [notice('warning', message), element('div', { className: 'buttons' }, ...buttons)];
}

async function view(text: string, answers: Answers): Promise<HTMLElement[]> {
  if (text.trim() === '') return [];
  const list = await readList(await readDelimited(text), { today: localDay(new Date()), answers });
  return list instanceof Question ? questionView(list, answers) : listView(list);
}

async function refresh(answers: Answers): Promise<void> {
  result.replaceChildren(...(await view(pasted.value, answers).catch((error: unknown) => [notice('danger', messageOf(error))])));
}

// Answers were about the text as it was, so an edit drops them.
pasted.oninput = () => refresh({});
void refresh({});
