export function listCounts(..._parameters: unknown[]): Promise<never> {
  throw new Error("Not implemented");
}
