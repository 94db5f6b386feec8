// Reads the source maps that `expo export` wrote, and fails if a bundle holds development code.
import { globSync, readFileSync, statSync } from "node:fs";

const FORBIDDEN_SOURCE = /apps\/mobile\/(dev|test)\/|core-free-icons\/dist\/\w+\/index/;
const ENTRY_SOURCE = "apps/mobile/index.ts";

function checkBundle(platform: string) {
  const [bundlePath] = globSync(`dist/_expo/static/js/${platform}/*.{hbc,js}`);
  if (!bundlePath) throw new Error(`dist/ has no bundle for platform ${platform}`);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  if (!sources.some((source) => source.endsWith(ENTRY_SOURCE))) {
    throw new Error(`The source map of ${bundlePath} does not list ${ENTRY_SOURCE}`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`${bundlePath} must not contain ${forbiddenSources.join(", ")}`);
  }

  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${megabytes} MB from ${sources.length} modules, none from dev/ or test/`,
  );
}

checkBundle("ios");
checkBundle("android");
