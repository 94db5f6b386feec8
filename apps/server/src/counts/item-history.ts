export function listItemHistory(..._parameters: unknown[]): Promise<never> {
  throw new Error("Not implemented");
}
