export type Detail = string | false | null | undefined;

/** Joins the details that are present with a middle dot. */
export function joinDetails(...details: Detail[]): string {
  return details.filter(Boolean).join(" · ");
}
