/** Returns the distinct, non-blank categories of `records` in their order. */
export function listCategories(
  records: readonly { category: string }[],
): string[] {
  return [...new Set(records.map(({ category }) => category))].filter(Boolean);
}
