import { HEADER_SEARCH_ROWS } from '@/config/import';

import { shownText, type Source } from '../reader/types';
import { NO_HEADER, type Layout } from './layout';

const SAMPLES = 3;
const SAMPLE_LENGTH = 28;
const ROW_LENGTH = 80;
/** How many rows the owner can pick the header from. */
const HEADER_CHOICES = 30;

const shortened = (text: string, most: number) =>
  (text.length > most ? `${text.slice(0, most - 1)}…` : text).replace(/\s+/g, ' ');

/** Each column that has a heading or a value, with a few of its values. */
export function sampledColumns({ rows }: Source, { headerAt, headings }: Layout): { column: number; samples: string }[] {
  const top = rows.slice(headerAt + 1, headerAt + 1 + HEADER_SEARCH_ROWS);
  return headings.flatMap((heading, column) => {
    const values = [...new Set(top.map(({ cells }) => shownText(cells[column])))].filter(Boolean).slice(0, SAMPLES);
    const samples = values.map((value) => shortened(value, SAMPLE_LENGTH)).join(' · ');
    return heading || samples ? { column, samples: samples || 'Empty' } : [];
  });
}

export function headerChoices({ rows }: Source): { at: number; name: string; text: string }[] {
  const top = rows.slice(0, HEADER_CHOICES).map(({ line, cells }, at) => ({
    at,
    name: `Row ${line}`,
    text: shortened(cells.map(shownText).filter(Boolean).join(' · '), ROW_LENGTH),
  }));
  return [{ at: NO_HEADER, name: 'No headings', text: 'The list starts with its first item' }, ...top];
}
