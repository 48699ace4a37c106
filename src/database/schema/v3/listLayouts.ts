export const LIST_LAYOUTS = `
CREATE TABLE list_layouts (
  id INTEGER PRIMARY KEY,
  headings TEXT NOT NULL UNIQUE, -- folded and sorted
  choice TEXT NOT NULL -- JSON: the kind of list, each role's column, and the answers about dates and numbers
) STRICT;
`;
