export function refreshAuthSession(..._parameters: unknown[]): Promise<never> {
  throw new Error("Not implemented");
}
export function setPassword(..._parameters: unknown[]): Promise<never> {
  throw new Error("Not implemented");
}
export function signIn(..._parameters: unknown[]): Promise<never> {
  throw new Error("Not implemented");
}
export function signOut(..._parameters: unknown[]): Promise<never> {
  throw new Error("Not implemented");
}
