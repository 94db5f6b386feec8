import { writeFile } from "node:fs/promises";

import { routes } from "../src/app.ts";
import { buildOpenApiDocument } from "../src/http/openapi.ts";

const json = JSON.stringify(buildOpenApiDocument(routes), null, 2);
await writeFile(new URL("../openapi.json", import.meta.url), `${json}\n`);
