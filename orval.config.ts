import { defineConfig } from "orval";

const input = "apps/server/openapi.json";
const outputDirectory = "apps/mobile/src/api/generated";

export default defineConfig({
  types: { input, output: { schemas: `${outputDirectory}/model`, clean: true } },
  schemas: { input, output: { client: "zod", target: `${outputDirectory}/schemas.ts` } },
});
