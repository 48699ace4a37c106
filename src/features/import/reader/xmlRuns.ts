import { MAX_ROW_LENGTH } from '@/config/import';

/** A tag may carry any namespace prefix, as in `<x:row>`. */
export const PREFIX = '(?:\\w+:)?';

const COMMENT_OR_CDATA = /<!--[\s\S]*?-->|<!\[CDATA\[([\s\S]*?)\]\]>/g;

/** The same XML, in which every `<` starts a tag. Null where it ends inside a comment or a CDATA section. */
function withTagsOnly(xml: string): string | null {
  if (!xml.includes('<!')) return xml;
  const plain = xml.replace(COMMENT_OR_CDATA, (_, text = '') =>
    text.replace(/[&<>]/g, (char: string) => `&#${char.charCodeAt(0)};`),
  );
  return /<![-[]/.test(plain) ? null : plain;
}

/**
 * Cuts what is inside `parent` into runs of whole `child` elements, each of about `length` or more.
 * Ends with all that follows the parent.
 */
export async function* xmlRuns(
  pieces: AsyncIterable<string>,
  { parent, child, length }: { parent: string; child: string; length: number },
): AsyncGenerator<{ run: string } | { after: string }> {
  const opening = new RegExp(`<${PREFIX}${parent}(?:\\s[^<>]*?)?(/?)>`);
  const closing = new RegExp(`</${PREFIX}${parent}\\s*>`);
  const childStart = new RegExp(`^<${PREFIX}${child}[\\s/>]`);
  let place: 'before' | 'inside' | 'after' = 'before';
  let xml = '';

  function lastChildStart(): number {
    let at = xml.lastIndexOf('<');
    while (at > 0 && !childStart.test(xml.slice(at, xml.indexOf('>', at) + 1))) at = xml.lastIndexOf('<', at - 1);
    return at;
  }

  for await (const piece of pieces) {
    xml += piece;
    if (place === 'after') continue;
    if (xml.length > length + MAX_ROW_LENGTH) throw new Error('one of its rows is too long');
    const plain = withTagsOnly(xml);
    if (plain === null) continue;
    xml = plain;
    if (place === 'before') {
      const start = opening.exec(xml);
      if (!start) continue;
      xml = xml.slice(start.index + start[0].length);
      place = start[1] ? 'after' : 'inside';
      if (place === 'after') continue;
    }
    const end = xml.search(closing);
    if (end >= 0) place = 'after';
    const cut = end < 0 && xml.length >= length ? lastChildStart() : end;
    if (cut <= 0) continue;
    yield { run: xml.slice(0, cut) };
    xml = xml.slice(cut);
  }
  if (place !== 'after') throw new Error('it is damaged');
  yield { after: withTagsOnly(xml) ?? xml };
}
