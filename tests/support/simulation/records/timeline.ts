// Stock worked out from nothing but the events, in the order in which they really happened. A count says what a lot holds, and a merge
// moves all of it, so a record that is entered late needs no rule of its own here.

/** A record that its day's count already includes comes first in that day. */
const inTimeOrder = (a, b) => a.day.localeCompare(b.day) || (b.answer === 'after') - (a.answer === 'after') || a.seq - b.seq;

/** Gives each lot's quantity, the least that it held at a day's end or just before a count or merge, and every change. */
export function replay(events) {
  const held = new Map();
  const least = new Map();
  const mergedInto = new Map();
  const changes = [];
  const touched = new Set();
  const qtyOf = (lot) => held.get(lot) ?? 0;
  const look = (lot) => least.set(lot, Math.min(least.get(lot) ?? Infinity, qtyOf(lot)));
  const successorOf = (lot) => (mergedInto.has(lot) ? successorOf(mergedInto.get(lot)) : lot);

  const ordered = events.filter((event) => !event.undone).sort(inTimeOrder);
  for (const [index, { day, moves, figure, merge }] of ordered.entries()) {
    const change = (lot, qty, flow) => {
      held.set(lot, qtyOf(lot) + qty);
      touched.add(lot);
      changes.push({ lot, day, qty, flow });
    };
    const passOn = (lot, target) => {
      const qty = qtyOf(lot);
      change(lot, -qty, 'MERGE');
      change(target, qty, 'MERGE');
    };
    for (const { lot, qty, flow } of moves) {
      change(lot, qty, flow);
      if (mergedInto.has(lot)) passOn(lot, successorOf(lot));
    }
    if (figure) {
      look(figure.lot);
      change(figure.lot, figure.qty - qtyOf(figure.lot), 'COUNT');
    }
    if (merge) {
      look(merge.lot);
      passOn(merge.lot, merge.into);
      mergedInto.set(merge.lot, merge.into);
    }
    if (ordered[index + 1]?.day !== day) {
      touched.forEach(look);
      touched.clear();
    }
  }
  return { qtyOf, least, changes, possible: [...least.values()].every((qty) => qty >= 0) };
}

const FAR_TOO_MUCH = 1e6;

/** The most that could have gone from the lot together with `event`, found by taking far too much and seeing how much was missing. */
export function mostFrom(events, event, lot) {
  const probe = { ...event, moves: [...event.moves, { lot, qty: -FAR_TOO_MUCH }] };
  return Math.max(0, FAR_TOO_MUCH + replay([...events.filter((each) => each !== event), probe]).least.get(lot));
}
