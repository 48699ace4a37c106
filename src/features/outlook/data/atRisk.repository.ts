import { FORECAST_DAYS } from '@/config/outlook';
import { jsonResult } from '@/database/bulk';
import type { Sql } from '@/database/connection';
import { readReceiptsOn } from '@/database/stores/costs';
import type { Day } from '@/shared/utils/day';
import { groupedBy } from '@/shared/utils/groups';
import { forecast, type Forecast, type Rate } from '@/stock/rules/outlook';
import { changeValue, type Money } from '@/stock/rules/value';

import { readNearLots, readRates, type NearLot, type OutlookQuery } from './basis.repository';

/** A lot that will not sell out by its date at the present rate. */
export interface AtRiskLot extends NearLot, Omit<Forecast<NearLot>, 'lot'> {
  lotNo: string;
  expiry: Day;
  itemName: string;
  unit: string;
  fractional: number;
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
  /** Whether any item has enough history for a forecast. */
  hasRates: boolean;
}

type Names = [lotNo: string, expiry: Day, itemName: string, unit: string, fractional: number, reduced: number, searchKey: string];

const NAMES = `
  SELECT json_group_array(json_array(l.lot_no, l.expiry, i.name, i.unit, i.fractional, l.id IN reduced_lots, i.search_key || ' ' || l.lot_key)) AS json
  FROM json_each(:lotIds) j CROSS JOIN lots l ON l.id = j.value CROSS JOIN items i ON i.id = l.item_id`;

export async function readAtRisk(sql: Sql, query: OutlookQuery): Promise<AtRisk> {
  const rates = await readRates(sql, query);
  const near = groupedBy(await readNearLots(sql, query, FORECAST_DAYS), (lot) => lot.itemId);
  const risks = [...near].flatMap(([itemId, lots]) => {
    const rate = rates.get(itemId);
    return rate ? forecast(lots, rate).flatMap((result) => (result.atRisk > 0 ? { result, rate } : [])) : [];
  });
  const nearLots = risks.map(({ result }) => result.lot);
  const names = await jsonResult<Names>(sql, NAMES, { lotIds: JSON.stringify(nearLots.map((lot) => lot.id)) });
  const receipts = await readReceiptsOn(sql, nearLots, query.today);
  const lots = risks.map(({ result: { lot, demand, soldEarlier, atRisk }, rate }, index): AtRiskLot => {
    const { id, itemId, qty, daysLeft, place } = lot;
    const [lotNo, expiry, itemName, unit, fractional, reduced, searchKey] = names[index] as Names;
    const value = changeValue(atRisk, qty, receipts.get(id) ?? [], { fractional });
    // Spreading these thousands of times would take longer than all the SQL.
    return {
      id,
      itemId,
      qty,
      daysLeft,
      place,
      demand,
      soldEarlier,
      atRisk,
      lotNo,
      expiry,
      itemName,
      unit,
      fractional,
      reduced,
      searchKey,
      rate,
      value,
    };
  });
  return {
    lots: lots.sort((a, b) => (b.value ?? -1) - (a.value ?? -1) || a.place - b.place),
    hasRates: [...rates.values()].some(Boolean),
  };
}
