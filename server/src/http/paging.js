const PAGE_SIZE = 50;

/** The limit of a page's query: the extra row shows that a next page exists. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

/** Turns up to PAGE_QUERY_LIMIT rows into `{ items, nextCursor }`. */
export function createPage(rows, getCursor) {
  const items = rows.slice(0, PAGE_SIZE);
  const nextCursor =
    rows.length > PAGE_SIZE ? String(getCursor(items.at(-1))) : null;
  return { items, nextCursor };
}
