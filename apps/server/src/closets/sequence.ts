export function saveSequence(..._parameters: unknown[]): Promise<never> {
  throw new Error("Not implemented");
}
