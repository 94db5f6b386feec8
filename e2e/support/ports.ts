import { randomInt } from "node:crypto";
import { createServer } from "node:net";

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer().on("error", () => resolve(false));
    server.listen(port, "127.0.0.1", () => server.close(() => resolve(true)));
  });
}

/** The next port is also free, because the development server gives it to the fake storefront. */
export async function findFreePort(): Promise<number> {
  // Below the ephemeral range, so that no outgoing connection takes it before the server does.
  const port = randomInt(20_000, 30_000);
  return (await isPortFree(port)) && (await isPortFree(port + 1)) ? port : findFreePort();
}
