import { fileURLToPath } from "node:url";

/** Defined at the top of src/, where the relative path is the same as from the bundle in dist/. */
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../migrations", import.meta.url));
