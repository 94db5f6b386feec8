// Regenerates the committed generated files, and fails if any of them changes.
import { execSync } from "node:child_process";
import { globSync, readFileSync } from "node:fs";

const GENERATED_FILES = [
  "apps/server/openapi.json",
  "apps/server/migrations/*.sql",
  "apps/mobile/src/api/generated/**/*.ts",
];

function readGeneratedFiles(): Map<string, string> {
  return new Map(globSync(GENERATED_FILES).map((path) => [path, readFileSync(path, "utf8")]));
}

const previousFiles = readGeneratedFiles();
execSync("npm run generate:api && npm run generate:migration --prefix apps/server");
const currentFiles = readGeneratedFiles();

const paths = new Set([...previousFiles.keys(), ...currentFiles.keys()]);
const stalePaths = [...paths].filter((path) => previousFiles.get(path) !== currentFiles.get(path));
if (stalePaths.length > 0) {
  console.error(
    `These files were out of date and have been regenerated:\n${stalePaths.join("\n")}`,
  );
  process.exitCode = 1;
}
