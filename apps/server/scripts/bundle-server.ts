import { rm } from "node:fs/promises";

import { build } from "esbuild";

import packageJson from "../package.json" with { type: "json" };

/** Replaces `outputDirectory` with main.js, cli.js and the chunks that they share. */
export async function bundleServer(outputDirectory: string): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  await build({
    entryPoints: ["src/main.ts", "src/cli.ts"],
    outdir: outputDirectory,
    bundle: true,
    splitting: true,
    platform: "node",
    format: "esm",
    sourcemap: true,
    // Only Drizzle is bundled: resolving its files at run time costs Node 24 over 150 MB of memory.
    external: Object.keys(packageJson.dependencies).filter((name) => name !== "drizzle-orm"),
  });
}
