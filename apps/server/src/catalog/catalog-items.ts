export function getCatalogItemByCode(..._parameters: unknown[]): Promise<never> {
  throw new Error("Not implemented");
}
export function getCatalogPage(..._parameters: unknown[]): Promise<never> {
  throw new Error("Not implemented");
}
