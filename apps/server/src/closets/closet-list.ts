export function listClosets(..._parameters: unknown[]): Promise<never> {
  throw new Error("Not implemented");
}
