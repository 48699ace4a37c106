import { ORDER_KEPT_DAYS } from '@/config/outlook';
import { jsonResult } from '@/database/bulk';
import type { Sql } from '@/database/connection';
import { expiredOn } from '@/database/stockRules';
import { addToDay } from '@/shared/utils/day';
import { groupedBy } from '@/shared/utils/groups';
import { toOrder, type OrderBasis, type Suggestion } from '@/stock/rules/outlook';
import type { Quantity } from '@/stock/types';

import { readNearLots, readRates, type OutlookQuery } from './basis.repository';

export interface OrderLine extends Omit<OrderBasis, 'lots'>, Suggestion {
  itemId: number;
  name: string;
  sku: string | null;
  unit: string;
  fractional: number;
  /** Who last delivered it. */
  supplier: string | null;
  /** It has stock, and all of it has expired. */
  allExpired: boolean;
  /** What the owner set or shared in place of the suggestion. */
  chosen: Quantity | null;
}

export const orderedQty = (line: OrderLine): Quantity => line.chosen ?? line.suggested;

type Stock = [
  id: number,
  safetyStock: Quantity,
  perBox: Quantity | null,
  onHand: Quantity,
  expired: Quantity,
  barred: Quantity,
  chosen: Quantity | null,
];

// "Barred" is all that may not be shipped: expired or held.
const STOCKS = `
  WITH barred AS MATERIALIZED (
    SELECT item_id, sum(expired) AS expired, sum(qty) AS qty FROM (
      SELECT item_id, qty AS expired, qty FROM lots l WHERE ${expiredOn(':today')}
      UNION ALL SELECT item_id, 0, qty FROM lots l WHERE id IN held_lots AND NOT ${expiredOn(':today')}) GROUP BY item_id)
  SELECT json_group_array(json_array(i.id, i.safety_stock, i.units_per_box, i.on_hand, ifnull(b.expired, 0), ifnull(b.qty, 0), q.qty)) AS json
  FROM items i LEFT JOIN barred b ON b.item_id = i.id LEFT JOIN order_quantities q ON q.item_id = i.id AND q.day > :forgotten
  WHERE +i.archived = 0 AND i.id = ifnull(:itemId, i.id)`;

type Names = [place: number, name: string, sku: string | null, unit: string, fractional: number, supplier: string | null];

const NAMES = `
  WITH named AS MATERIALIZED (
    SELECT j.key AS place, i.name, i.name_key, i.sku, i.unit, i.fractional, (
      SELECT o.party_id FROM standing_movements m CROSS JOIN operations o ON o.id = m.record_id
      WHERE m.item_id = i.id AND m.type = 'RECEIVE' AND o.party_id IS NOT NULL ORDER BY m.day DESC, m.record_id DESC LIMIT 1) AS party_id
    FROM json_each(:itemIds) j CROSS JOIN items i ON i.id = j.value)
  SELECT json_group_array(json_array(n.place, n.name, n.sku, n.unit, n.fractional, p.name) ORDER BY p.id IS NULL, p.sort_key, p.id, n.name_key) AS json
  FROM named n LEFT JOIN parties p ON p.id = n.party_id`;

/** The items that need ordering, or that the owner has set a quantity for, by supplier and name. Those without a supplier come last. */
export async function readToOrder(sql: Sql, query: OutlookQuery, coverDays: number): Promise<OrderLine[]> {
  const { today, itemId = null } = query;
  const rates = await readRates(sql, query);
  const near = groupedBy(await readNearLots(sql, query, coverDays - 1), (lot) => lot.itemId);
  const stocks = await jsonResult<Stock>(sql, STOCKS, { today, itemId, forgotten: addToDay(today, -ORDER_KEPT_DAYS) });
  const needs = stocks.flatMap(([id, safetyStock, unitsPerBox, onHand, expired, barred, chosen]) => {
    const basis = { safetyStock, unitsPerBox, available: onHand - barred, rate: rates.get(id) ?? null, lots: near.get(id) ?? [] };
    const suggestion = toOrder(basis, coverDays);
    const allExpired = onHand > 0 && expired === onHand;
    return suggestion.suggested > 0 || allExpired || chosen ? { ...basis, ...suggestion, itemId: id, allExpired, chosen } : [];
  });
  const names = await jsonResult<Names>(sql, NAMES, { itemIds: JSON.stringify(needs.map((need) => need.itemId)) });
  return names.flatMap(([place, name, sku, unit, fractional, supplier]) => {
    const need = needs[place];
    return need ? { ...need, name, sku, unit, fractional, supplier } : [];
  });
}
