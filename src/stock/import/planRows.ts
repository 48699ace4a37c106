import type { Day } from '@/shared/utils/day';

import type { StockRepository } from '../ports';
import { stockInRefusal } from '../posting';
import { checkDay } from '../records/heading';
import { Refusal } from '../refusal';
import { gtinsOf, readingsOf } from '../rules/gtin';
import { stepsOf } from '../rules/quantity';
import type { Item } from '../types';
import { amountOf, countedIn } from './amounts';
import { catalogueOf } from './catalogue';
import { isNamed, namingKey, packKey, type ImportChoices } from './choices';
import { blanksFilled, contradictionCheck, creation, detailsReplaced, packAdded, stepOn } from './itemSteps';
import type { ListedRow } from './listedRecords';
import { refused, unused, type DraftItem, type GoodRow, type ItemStep, type PlannedRow, type UnusedRow } from './planned';
import type { Field, ImportKind, ImportRow, RowValues } from './types';

/** What the ledger knows about the items that a list could mean. */
export interface KnownItems {
  items: readonly Item[];
  /** The owner's choices of item, earlier ones and those of this preview, by `namingKey`. */
  chosen: ReadonlyMap<string, number | null>;
  /** For an item list, the items whose unit is fixed; for opening stock, those that take none. */
  withHistory: ReadonlySet<number>;
}

export async function knownItems(
  { items, imports }: StockRepository,
  kind: ImportKind,
  rows: readonly ImportRow[],
  choices: ImportChoices,
): Promise<KnownItems> {
  const namings = new Map(rows.map(({ values }) => [namingKey(values), values]));
  const distinct = (pick: (values: RowValues) => string | string[]) => [...new Set([...namings.values()].flatMap(pick))];
  const chosen = new Map([...(await imports.chosenItems([...namings.keys()])), ...Object.entries(choices.items ?? {})]);
  const gtins = distinct(gtinsOf).flatMap(readingsOf);
  const found = [
    ...(await items.activeByCodes([], gtins)),
    ...(await imports.itemsNamed({
      names: distinct(({ name }) => name ?? []),
      skus: distinct(({ sku }) => sku ?? []),
      gtins,
      ids: [...chosen.values()].filter((id) => id !== null),
    })),
  ];
  const stored = [...new Map(found.map((item) => [item.id, item])).values()];
  const ids = stored.map((item) => item.id);
  const withHistory = kind === 'items' ? await imports.everUsed(ids) : kind === 'opening' ? await imports.pastOpening(ids) : [];
  return { items: stored, chosen, withHistory: new Set(withHistory) };
}

const NO_EXPIRY = 'The expiry is missing. Give a date, or “none”.';

/** Whether a row of opening stock waits for the owner's choice between "No expiry" and items only. */
export const isUndated = (row: PlannedRow): boolean => row.status === 'error' && row.reason === NO_EXPIRY;

const NAMING_FIELDS: readonly (Field | undefined)[] = ['name', 'sku', 'ean13', 'gtin14'];

const LEAST = { in: 1, opening: 0, out: null } as const;

/** Each row's item, and what it moves. Rows in `dropped` stay as they are there, and change no item. */
export function planRows(
  kind: ImportKind,
  rows: readonly ListedRow[],
  known: KnownItems,
  choices: ImportChoices,
  dropped: ReadonlyMap<number, UnusedRow>,
  today: Day,
): PlannedRow[] {
  const catalogue = catalogueOf(known.items, kind === 'items' || kind === 'opening');
  const contradiction = contradictionCheck();
  const hasFraction = ({ qty = 0, unitsPerBox = 0, safetyStock = 0 }: RowValues) =>
    ![qty, unitsPerBox, safetyStock].every(Number.isInteger);
  const inFractions = new Set(rows.flatMap(({ values }) => (hasFraction(values) ? namingKey(values) : [])));
  let lastNewId = 0;

  function itemStep(values: RowValues, item: DraftItem | undefined, chosen: boolean): ItemStep | Refusal {
    if (!item) {
      return kind === 'out'
        ? new Refusal('not-found', 'No item has this name or code.', { field: 'item' })
        : creation(--lastNewId, values, kind, inFractions.has(namingKey(values)));
    }
    if (item.archived) return new Refusal('archived', `${item.name} is archived. Bring it back first.`, { field: 'item' });
    if (item.isSample) return new Refusal('invalid-input', `${item.name} is a sample item.`, { field: 'item' });
    // A row that had to be chosen names the item in someone else's terms, so its names and codes are not the item's.
    const own = chosen ? { ...values, name: undefined, sku: undefined, ean13: undefined, gtin14: undefined } : values;
    if (kind !== 'items') return stepOn(item, kind === 'out' ? {} : blanksFilled(item, own));
    const changes = detailsReplaced(item, own, known.withHistory.has(item.id));
    return changes instanceof Refusal ? changes : stepOn(item, changes);
  }

  function withGoods(row: GoodRow, least: 0 | 1 | null): PlannedRow {
    const { values, item, record } = row;
    const day = checkDay(record?.day ?? today, today);
    if (day instanceof Refusal) return refused(row, day, 'day');
    const pack = countedIn(values, item);
    const holds = pack && choices.packSizes?.[packKey(values, pack)];
    const packSize = holds ? stepsOf(holds, item) : undefined;
    if (packSize instanceof Refusal) return refused(row, packSize, 'packSize');
    const amount = amountOf(values, item, least, packSize);
    if (amount instanceof Refusal) return refused(row, amount);
    const step = pack && packSize ? stepOn(item, { ...row.to, ...packAdded(item, pack, packSize) }) : row;
    const moved = { ...row, from: step.from, to: step.to };
    if (kind === 'out')
      return amount.qty === 0 ? unused(row, 'leftOut', 'The quantity is 0.') : { ...moved, shipped: amount.qty };

    const undated = values.expiry === undefined && item.lotTracking;
    const ifUndated = kind === 'opening' ? choices.undated : undefined;
    if (amount.qty === 0 || (undated && ifUndated === 'itemsOnly')) return moved;
    if (undated && ifUndated !== 'noExpiry') return refused(row, new Refusal('invalid-date', NO_EXPIRY), 'expiry');
    const receipt = {
      itemId: item.id,
      lotNo: values.lotNo ?? '',
      expiry: values.expiry ?? null,
      memo: values.memo,
      before: null,
      ...amount,
    };
    const refusal = stockInRefusal(item, receipt);
    return refusal ? refused(row, refusal, receipt.lotNo ? 'lotNo' : 'expiry') : { ...moved, receipt };
  }

  function planRow(listed: ListedRow): PlannedRow {
    const { values } = listed;
    if (choices.skipped?.[listed.line]) return unused(listed, 'leftOut', 'You left this row out.');
    const choice = known.chosen.get(namingKey(values));
    const chosenItem = choice ? catalogue.byId(choice) : undefined;
    const match = chosenItem ?? catalogue.match(values);
    const item = match instanceof Refusal ? undefined : match;
    // Once an item has the name or code, it is stock after all.
    if (choice === null && (!item || item.archived))
      return unused({ ...listed, chosen: true }, 'leftOut', 'You marked this as not stock.');
    const row = { ...listed, item, chosen: chosenItem !== undefined };
    // Where nothing is stored from them, a name or code that cannot be read matters only if the row has no other.
    const onlyNames = isNamed(values) && (kind === 'out' || row.chosen);
    const faults = listed.faults?.filter(({ field }) => !(onlyNames && NAMING_FIELDS.includes(field))) ?? [];
    if (faults.length > 0)
      return { ...unused(row, 'error', faults.map((fault) => fault.message).join(' ')), mend: faults[0]?.field, faults };
    if (!isNamed(values)) return unused(row, 'error', 'The row needs a name, a SKU or a barcode.');
    if (match instanceof Refusal) return refused(row, match);

    const step = itemStep(values, item, row.chosen);
    if (step instanceof Refusal) return refused(row, step);
    if (kind === 'opening' && known.withHistory.has(step.item.id)) {
      return unused(row, 'leftOut', 'This item has history, so opening stock is not added to it.');
    }
    const good: GoodRow = { ...row, ...step, status: 'update', namesake: step.creates && catalogue.hasName(step.item.name) };
    const twice = kind === 'items' && contradiction(step, row.line, values);
    const planned = twice ? refused(row, twice) : kind === 'items' ? good : withGoods(good, LEAST[kind]);
    if (planned.status !== 'update') return planned;
    catalogue.take(planned);
    const acts = planned.receipt ?? planned.shipped ?? Object.keys(planned.to)[0];
    return { ...planned, status: planned.creates ? 'new' : acts ? 'update' : 'unchanged' };
  }

  return rows.map((row) => dropped.get(row.line) ?? planRow(row));
}
