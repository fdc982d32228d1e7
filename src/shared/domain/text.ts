/** Joins the parts that are present with a middle dot, as in a subtitle. */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
