import { FORECAST_DAYS } from '@/config/outlook';
import { jsonResult } from '@/database/bulk';
import type { Sql } from '@/database/connection';
import { readReceiptsOn } from '@/database/stores/costs';
import type { Day } from '@/shared/utils/day';
import { groupedBy } from '@/shared/utils/groups';
import { forecast, type Forecast, type Rate } from '@/stock/rules/outlook';
import { changeValue, type Money } from '@/stock/rules/value';
import { sumValued, valued, type Valued } from '@/stock/rules/valueHistory';

import { readNearLots, readRates, type NearLot, type OutlookQuery } from './basis.repository';

/** A lot that will not sell out by its date at the present rate. */
export interface AtRiskLot extends NearLot, Omit<Forecast<NearLot>, 'lot'> {
  lotNo: string;
  expiry: Day;
  itemName: string;
  unit: string;
  reduced: number;
  /** Its item's name and codes and its number, as a search compares them. */
  searchKey: string;
  rate: Rate;
  /** Of the part that is at risk. */
  value: Money | null;
}

export interface AtRisk {
  /** The most value first, then those without a cost; equals by date. */
  lots: AtRiskLot[];
  /** These two are of all lots at risk, also where `lots` has only the first. */
  count: number;
  total: Valued;
  /** Whether any item has enough history for a forecast. */
  hasRates: boolean;
}

type Names = [lotNo: string, expiry: Day, itemName: string, unit: string, reduced: number, searchKey: string];

const NAMES = `
  SELECT json_group_array(json_array(l.lot_no, l.expiry, i.name, i.unit, l.id IN reduced_lots, i.search_key || ' ' || l.lot_key)) AS json
  FROM json_each(:lotIds) j CROSS JOIN lots l ON l.id = j.value CROSS JOIN items i ON i.id = l.item_id`;

/** Weighs up every lot, and names the first `most`. Naming thousands takes as long as all the rest. */
export async function readAtRisk(sql: Sql, query: OutlookQuery, most = Infinity): Promise<AtRisk> {
  const rates = await readRates(sql, query);
  const near = groupedBy(await readNearLots(sql, query, FORECAST_DAYS), (lot) => lot.itemId);
  const risks: { result: Forecast<NearLot>; rate: Rate; value: Money | null }[] = [];
  near.forEach((lots, itemId) => {
    const rate = rates.get(itemId);
    if (!rate) return;
    for (const result of forecast(lots, rate)) if (result.atRisk > 0) risks.push({ result, rate, value: null });
  });
  const nearLots = risks.map(({ result }) => result.lot);
  const receipts = await readReceiptsOn(sql, nearLots, query.today);
  for (const risk of risks) {
    const { lot, atRisk } = risk.result;
    risk.value = changeValue(atRisk, lot.qty, receipts.get(lot.id) ?? [], lot);
  }
  const first = risks.sort((a, b) => (b.value ?? -1) - (a.value ?? -1) || a.result.lot.place - b.result.lot.place).slice(0, most);
  const names = await jsonResult<Names>(sql, NAMES, { lotIds: JSON.stringify(first.map(({ result }) => result.lot.id)) });
  return {
    lots: first.map(({ result: { lot, demand, soldEarlier, atRisk }, rate, value }, index): AtRiskLot => {
      const [lotNo, expiry, itemName, unit, reduced, searchKey] = names[index] as Names;
      const { id, itemId, qty, daysLeft, fractional, place } = lot;
      // Spreading these thousands of times would take longer than all the SQL.
      return {
        id,
        itemId,
        qty,
        daysLeft,
        fractional,
        place,
        demand,
        soldEarlier,
        atRisk,
        lotNo,
        expiry,
        itemName,
        unit,
        reduced,
        searchKey,
        rate,
        value,
      };
    }),
    count: risks.length,
    total: sumValued(risks.map(({ value }) => valued(value))),
    hasRates: [...rates.values()].some(Boolean),
  };
}
