import { type AxiosInstance, type AxiosResponse, create } from "axios";
import { z } from "zod";

import type { ApiContext } from "@/api/api";
import { ApiError, NetworkError } from "@/api/errors";
import { type AuthSession, ErrorCode } from "@/api/generated/model";
import { createTokenRefresher } from "@/api/token-refresher";

const REQUEST_TIMEOUT_MS = 15_000;
const BEARER_PREFIX = "Bearer ";

const errorBodySchema = z.object({ code: z.enum(ErrorCode), message: z.string() });

/** A captive portal or a proxy can respond with any status, but not with the API's JSON. */
function isApiResponse({ status, data }: AxiosResponse<unknown>): boolean {
  if (status >= 400) return errorBodySchema.safeParse(data).success;
  return status === 204 || (status < 300 && typeof data === "object" && data !== null);
}

function rejectErrorResponse(response: AxiosResponse<unknown>): AxiosResponse<unknown> {
  if (response.status < 400) return response;
  const { code, message } = errorBodySchema.parse(response.data);
  throw new ApiError(response.status, code, message);
}

/** Resolves with any response of the API, whatever its status, and rejects with `NetworkError`. */
function createTransport(baseURL: string, context?: ApiContext): AxiosInstance {
  const transport = create({ baseURL, timeout: REQUEST_TIMEOUT_MS, validateStatus: () => true });

  transport.interceptors.response.use(
    (response) => {
      const isServerReachable = isApiResponse(response);
      context?.setServerReachable(isServerReachable);
      if (isServerReachable) return response;
      throw new NetworkError(`Response with status ${response.status} is not from ${baseURL}`);
    },
    (cause: unknown) => {
      context?.setServerReachable(false);
      throw new NetworkError(`No response from ${baseURL}`, { cause });
    },
  );
  return transport;
}

/** Sends the access token, and after a 401 refreshes it and repeats the request once. */
function addTokenInterceptors(client: AxiosInstance, baseUrl: string, context: ApiContext): void {
  const { tokenStore } = context;
  // This transport has no token interceptors, so a second 401 cannot start another refresh.
  const transport = createTransport(baseUrl, context);
  transport.interceptors.response.use(rejectErrorResponse);

  const getAuthorization = () => BEARER_PREFIX + tokenStore.getTokens().accessToken;
  const replaceAccessToken = createTokenRefresher(tokenStore, async (refreshToken) => {
    const { data } = await transport.post<AuthSession>("/auth/refresh", { refreshToken });
    if (!data.refreshToken) throw new NetworkError("Response to /auth/refresh has no refreshToken");
    return data;
  });

  client.interceptors.request.use((config) => {
    config.headers.setAuthorization(getAuthorization());
    return config;
  });
  client.interceptors.response.use(async (response) => {
    if (response.status !== 401) return response;
    const { config } = response;
    await replaceAccessToken(String(config.headers.Authorization).slice(BEARER_PREFIX.length));
    config.headers.setAuthorization(getAuthorization());
    return transport.request(config);
  });
}

export function createHttpClient(baseUrl: string, context?: ApiContext): AxiosInstance {
  const client = createTransport(baseUrl, context);
  if (context) addTokenInterceptors(client, baseUrl, context);
  client.interceptors.response.use(rejectErrorResponse);
  return client;
}
