export function linkItem(..._parameters: unknown[]): Promise<never> {
  throw new Error("Not implemented");
}
export function unlinkItem(..._parameters: unknown[]): Promise<never> {
  throw new Error("Not implemented");
}
export function updateParLevels(..._parameters: unknown[]): Promise<never> {
  throw new Error("Not implemented");
}
