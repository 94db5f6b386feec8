export function submitCount(..._parameters: unknown[]): Promise<never> {
  throw new Error("Not implemented");
}
