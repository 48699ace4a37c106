import { KIND_WORDS } from '@/features/import/kinds';
import type { ReadList } from '@/features/import/reader/list';
import { fileText, partTexts, transferOf } from '@/features/import/transfer/payload';
import { localDay } from '@/shared/utils/day';
import { countOf } from '@/shared/utils/numbers';
import { Refusal } from '@/stock/refusal';
import type { Transfer } from '@/store/transfer.store';

import { showCodes } from './codeViewer';
import { buttons, callout, element } from './dom';
import { rowsTable } from './rowsTable';

function save(transfer: Transfer): void {
  const href = URL.createObjectURL(new Blob([fileText(transfer)], { type: 'application/json' }));
  element('a', { href, download: `${transfer.kind}-${localDay(new Date())}.json` }).click();
}

function sendButtons(transfer: Transfer, onSend: () => void): HTMLElement[] {
  const texts = partTexts(transfer);
  const button = (label: string, className: string, send: () => void) => {
    const made = element('button', { className, onclick: send }, label);
    made.addEventListener('click', onSend);
    return made;
  };
  const saveButton = button('Save file', '', () => save(transfer));
  if (texts instanceof Refusal) return [callout('warning', texts.message), buttons(saveButton)];
  return [
    buttons(
      button(`Show ${countOf(texts.length, 'QR code')}`, 'primary', () => showCodes(texts)),
      saveButton,
    ),
  ];
}

/** A list as it was understood, with the ways to send it. */
export function listView(list: ReadList, onSend: () => void): HTMLElement[] {
  const bad = list.rows.filter((row) => row.faults).length;
  const { name, detail } = KIND_WORDS[list.kind];
  const badWords = `${countOf(bad, 'bad row')}. Fix the spreadsheet and paste again, or send the list and fix it on the phone.`;
  return [
    callout(
      'info',
      element('strong', {}, `${name}: ${countOf(list.rows.length - bad, 'row')} ready. `),
      [detail, ...list.notes].join(' '),
    ),
    ...(bad > 0 ? [callout('danger', badWords)] : []),
    ...(list.rows.length > 0 ? sendButtons(transferOf(list), onSend) : []),
    rowsTable(list.rows),
  ];
}
