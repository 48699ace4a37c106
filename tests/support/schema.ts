/** A statement without its comments and spare spaces. Quoted text stays as it is. */
export const compact = (statement) =>
  statement
    .replace(/('[^']*')|(?:\s|--.*)+/g, (_, text) => text ?? ' ')
    .replace(/('[^']*')| ?([(),;=]) ?/g, (_, text, mark) => text ?? mark);

/** Every table, index, view and trigger, in the order in which they were made. */
export async function readSchema(sql) {
  const parts = await sql.all("SELECT type, name, sql FROM sqlite_master WHERE name NOT GLOB 'sqlite_*' ORDER BY rowid");
  return parts.map((part) => ({ ...part, sql: compact(part.sql) }));
}
