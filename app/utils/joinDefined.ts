/** Joins the parts that are non-empty strings. */
export function joinDefined(parts: (string | null | undefined | false)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}
