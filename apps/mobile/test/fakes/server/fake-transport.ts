import type { Api } from "@/api/api";
import { NetworkError } from "@/api/errors";

import { createDeferred } from "../deferred";
import { copyAsJson } from "./fake-database";

export type Operation = keyof Api | "refreshAuthSession";

/** With an error, the request fails unprocessed. With `lostReply`, it is processed and then fails. */
export type Fault = Error | "lostReply";

/** Carries requests to the fake server, and injects faults and delays on the way. */
export function createFakeTransport() {
  const requests: Operation[] = [];
  const nextFaults = new Map<Operation, Fault[]>();
  const lastingFaults = new Map<Operation | "all", Fault>();
  const delays = new Map<Operation | "all", Promise<void>>();

  async function sendRequest<Result>(operation: Operation, handleRequest: () => Promise<Result>) {
    requests.push(operation);
    const fault =
      nextFaults.get(operation)?.shift() ??
      lastingFaults.get(operation) ??
      lastingFaults.get("all");
    try {
      if (fault instanceof Error) throw fault;
      const result = copyAsJson(await handleRequest());
      if (fault === "lostReply") throw new NetworkError(`The reply to ${operation} was lost`);
      return result;
    } finally {
      await (delays.get(operation) ?? delays.get("all"));
    }
  }

  const controls = {
    /** The operation of each request that left a phone, in order. */
    requests,

    countRequests: (operation: Operation) =>
      requests.filter((request) => request === operation).length,

    /** Applies `fault` to one request. Several calls apply to consecutive requests. */
    failNextRequest: (operation: Operation, fault: Fault): void => {
      nextFaults.set(operation, [...(nextFaults.get(operation) ?? []), fault]);
    },

    /** Applies `fault` to every request until `clearFaults` is called. */
    failRequests: (operation: Operation | "all", fault: Fault): void => {
      lastingFaults.set(operation, fault);
    },

    clearFaults: (): void => {
      nextFaults.clear();
      lastingFaults.clear();
    },

    /** Processes requests but holds back their replies until the returned function is called. */
    delayReplies: (operation: Operation | "all"): (() => void) => {
      const { promise, resolve } = createDeferred();
      delays.set(operation, promise);
      return resolve;
    },
  };

  return { sendRequest, controls };
}
