export function searchCatalog(..._parameters: unknown[]): Promise<never> {
  throw new Error("Not implemented");
}
