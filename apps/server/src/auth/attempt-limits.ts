export function limitFailedAttempts(..._parameters: unknown[]): Promise<never> {
  throw new Error("Not implemented");
}
