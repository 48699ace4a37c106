const refuse = (why: string) => `BEGIN SELECT RAISE(ABORT, '${why}'); END;`;

const NOTE_PARTY = `BEGIN
  UPDATE parties SET
    last_delivery_id = max(last_delivery_id, iif(NEW.kind = 'SHIP' OR NEW.kind = 'RETURN', 0, NEW.id)),
    last_order_id = max(last_order_id, iif(NEW.kind = 'SHIP', NEW.id, 0)),
    is_sample = is_sample AND NEW.is_sample
  WHERE id = NEW.party_id;
END;`;

/** With the triggers of version 1, these leave a movement as the only way to change a quantity, and history as it was written. */
export const JOURNAL_TRIGGERS = `
CREATE TRIGGER movement_posts AFTER INSERT ON movements BEGIN
  UPDATE items SET on_hand = on_hand + NEW.qty WHERE id = NEW.item_id;
  UPDATE lots SET
    qty = qty + NEW.qty,
    last_movement_id = NEW.id,
    last_receipt_id = CASE WHEN NEW.type <> 'RECEIVE' THEN last_receipt_id WHEN NEW.qty > 0 THEN NEW.id
                           WHEN qty + NEW.qty = 0 THEN 0 ELSE last_receipt_id END,
    -- New stock opens a merged lot again. What a return or an amendment brings is passed on to the lot that took it over.
    merged_into = iif(NEW.record_id = NEW.operation_id AND NEW.type <> 'SHIP' AND NEW.reason IS NULL, NULL, merged_into)
  WHERE id = NEW.lot_id AND item_id = NEW.item_id;
  SELECT RAISE(ABORT, 'a movement must name a lot of its item') WHERE changes() = 0;
  UPDATE lots SET received_on = NEW.day WHERE NEW.type = 'RECEIVE' AND NEW.qty > 0 AND id = NEW.lot_id AND received_on > NEW.day;
END;

CREATE TRIGGER movement_is_reversed AFTER INSERT ON movements WHEN NEW.reverses_id IS NOT NULL BEGIN
  UPDATE movements SET reversed_by = NEW.id WHERE id = NEW.reverses_id AND reversed_by IS NULL
    AND (lot_id, qty, day, record_id, flow) = (NEW.lot_id, -NEW.qty, NEW.day, NEW.record_id, NEW.flow);
  SELECT RAISE(ABORT, 'a reversal must mirror a movement that stands') WHERE changes() = 0;
  UPDATE lots SET received_on = (
    SELECT ifnull(min(day) FILTER (WHERE reverses_id IS NULL AND reversed_by IS NULL), min(day))
    FROM movements WHERE lot_id = NEW.lot_id AND type = 'RECEIVE')
  WHERE NEW.type = 'RECEIVE' AND id = NEW.lot_id;
END;

CREATE TRIGGER movement_stays_as_written
BEFORE UPDATE OF id, uuid, operation_id, record_id, line, item_id, lot_id, type, qty, unit_cost, memo, source, reason, is_opening,
  proposed_lot_id, order_id, offsets_id, reverses_id, at, day ON movements
${refuse('movements are only ever added')}
CREATE TRIGGER movement_is_reversed_once BEFORE UPDATE OF reversed_by ON movements
WHEN OLD.id IS NOT (SELECT reverses_id FROM movements WHERE id = NEW.reversed_by)
${refuse('movements are only ever added')}

-- Only inside movement_posts is there a movement that its lot has not taken up yet.
CREATE TRIGGER item_follows_movements BEFORE UPDATE OF on_hand ON items
WHEN NEW.on_hand - OLD.on_hand IS NOT (
  SELECT m.qty FROM movements m CROSS JOIN lots l ON l.id = m.lot_id
  WHERE m.id = (SELECT max(id) FROM movements) AND m.item_id = NEW.id AND l.last_movement_id < m.id)
${refuse('a total changes only by a movement')}
CREATE TRIGGER item_starts_empty BEFORE INSERT ON items WHEN NEW.on_hand <> 0
${refuse('a total changes only by a movement')}

-- An operation cannot be deleted either, since its movements, correction, count or import refer to it.
CREATE TRIGGER operation_stays_as_written BEFORE UPDATE OF id, uuid, kind, at, parent_id, import_id ON operations
${refuse('operations are only ever added')}
CREATE TRIGGER operation_is_undone_once BEFORE UPDATE OF undone_by ON operations
WHEN OLD.undone_by IS NOT NULL OR NOT EXISTS (SELECT 1 FROM operations WHERE id = NEW.undone_by AND kind = 'UNDO')
${refuse('an operation is undone once, by an undo')}
CREATE TRIGGER day_follows_amendment BEFORE UPDATE OF day, dated_by, is_late ON operations
WHEN NEW.dated_by IS OLD.dated_by OR NOT EXISTS (SELECT 1 FROM operations WHERE id = NEW.dated_by AND kind = 'AMEND' AND parent_id = OLD.id)
${refuse('a day changes only by an amendment')}
CREATE TRIGGER earlier_details_are_kept BEFORE UPDATE OF reference, note ON operations
WHEN NOT EXISTS (SELECT 1 FROM record_edits WHERE operation_id = OLD.id AND reference IS OLD.reference AND note IS OLD.note)
${refuse('a record keeps its earlier reference and note')}
CREATE TRIGGER edit_stays_as_written BEFORE UPDATE ON record_edits
${refuse('edits are only ever added')}

CREATE TRIGGER correction_stays_as_written BEFORE UPDATE ON lot_corrections
${refuse('corrections are only ever added')}
CREATE TRIGGER correction_stays BEFORE DELETE ON lot_corrections WHEN (SELECT is_sample FROM items WHERE id = OLD.item_id) = 0
${refuse('corrections are only ever added')}

CREATE TRIGGER party_is_named AFTER INSERT ON operations WHEN NEW.party_id IS NOT NULL ${NOTE_PARTY}
CREATE TRIGGER party_is_changed AFTER UPDATE OF party_id ON operations WHEN NEW.party_id IS NOT NULL ${NOTE_PARTY}
`;
