import type { Database, Sql } from '../connection';

/** What the owner chose for each set of headings that they have imported. */
export async function readListLayouts<Choice extends { headings: string }>(sql: Sql): Promise<Choice[]> {
  const rows = await sql.all<{ headings: string; choice: string }>('SELECT headings, choice FROM list_layouts');
  return rows.map(({ headings, choice }) => ({ ...(JSON.parse(choice) as Choice), headings }));
}

export async function keepListLayout(database: Database, { headings, ...choice }: { headings: string }): Promise<void> {
  await database.write((sql) =>
    sql.run(
      'INSERT INTO list_layouts (headings, choice) VALUES (:headings, :choice) ON CONFLICT (headings) DO UPDATE SET choice = :choice',
      {
        headings,
        choice: JSON.stringify(choice),
      },
    ),
  );
}
