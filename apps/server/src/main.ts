import { describeError } from "./db/errors.ts";
import { startServer } from "./server.ts";
import { readSettings, serverSettingsSchema } from "./settings.ts";

try {
  await startServer(readSettings(serverSettingsSchema));
} catch (error) {
  console.error(describeError(error));
  process.exit(1);
}
