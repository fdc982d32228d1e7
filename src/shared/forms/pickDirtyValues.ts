/**
 * Returns the values that the user changed. A PATCH of only these cannot undo what a colleague
 * saved in other fields while the form was open.
 */
export function pickDirtyValues<Values extends object>(
  values: Values,
  dirtyFields: Partial<Record<keyof Values, unknown>>,
): Partial<Values> {
  const entries = Object.entries(values).filter(
    ([name]) => dirtyFields[name as keyof Values],
  );
  return Object.fromEntries(entries) as Partial<Values>;
}
