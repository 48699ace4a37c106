import type { Match } from './lookUp';

/** The pack that was scanned last: the texts of all its codes, and the latest one that said something new. */
export interface LastPack {
  texts: readonly string[];
  match: Match;
}

/**
 * A case often carries its barcode twice, as an ITF-14 and in a GS1 label, and the camera sees both. Gives `next` as it is where it
 * is another pack; as a second symbol, without its barcode, where it says more of the `last` one; and null where it says nothing new.
 */
function besideLast(last: Match, next: Match): Match | null {
  if (last.kind === 'label' || next.kind === 'label') return next;
  if (next.gtin === null || next.gtin !== last.gtin || next.count !== last.count) return next;
  const weightOf = ({ weights }: typeof next) => (weights.length > 0 ? JSON.stringify(weights) : null);
  const differing = [
    [last.lotNo, next.lotNo],
    [last.expiry, next.expiry],
    [weightOf(last), weightOf(next)],
  ].filter(([one, other]) => one !== other);
  // Two GS1 labels that say just the same differ in something else, such as a serial number, and so are on two packs.
  const isAnother = differing.length === 0 ? last.kind === next.kind : differing.some((part) => !part.includes(null));
  if (isAnother) return next;
  if (differing.every(([, other]) => other === null)) return null;
  return { ...next, gtin: null, weights: last.weights.length > 0 ? [] : next.weights };
}

/** What a code means, given the codes that are in sight `beside` it, and the pack that is the last one once it has been taken. */
export function afterPack(last: LastPack | null, text: string, match: Match, beside: readonly string[]) {
  const fresh = { meant: match, pack: { texts: [text], match } };
  if (!last?.texts.some((other) => beside.includes(other))) return fresh;
  // The camera may lose one of a pack's codes for a while, and find it again.
  const meant = last.texts.includes(text) ? null : besideLast(last.match, match);
  return meant === match ? fresh : { meant, pack: { texts: [...last.texts, text], match: meant ? match : last.match } };
}
