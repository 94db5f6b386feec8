import type { Agent } from "supertest";

/** Starts the request at once. Resolves with its HTTP status, or null if the connection failed. */
export function postForStatus(client: Agent, path: string, body: object): Promise<number | null> {
  return client
    .post(path)
    .send(body)
    .then(
      (response) => response.status,
      () => null,
    );
}
