export function listClosetItemBatch(..._parameters: unknown[]): Promise<never> {
  throw new Error("Not implemented");
}
export function listClosetItems(..._parameters: unknown[]): Promise<never> {
  throw new Error("Not implemented");
}
