/** With the lot's number in it, the count sheet is searched without reading a lot that does not match. */
export const WIDER_INDEXES = `
DROP INDEX lots_fefo;
CREATE INDEX lots_fefo ON lots (item_id, due, received_at, id, lot_key) WHERE qty > 0;
`;
