import type { AppDependencies } from "../../src/dependencies.ts";

/** Dependency overrides that hold the server's clock at `timestamp`. */
export function freezeClock(timestamp: string): Pick<AppDependencies, "getCurrentTime"> {
  return { getCurrentTime: () => new Date(timestamp) };
}
