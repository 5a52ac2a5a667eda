import axios, { AxiosError, type AxiosRequestConfig } from 'axios';

import { ApiError } from './api-error';

const REQUEST_TIMEOUT_MS = 10_000;
const SERVER_TIME_HEADER = 'x-server-time';

export type SendRequest = (request: AxiosRequestConfig) => Promise<unknown>;

interface TransportListener {
  onResponse(serverTimeMs: number, sentAtMs: number): void;
  onUnreachable(): void;
}

/** Sends one request and maps every failure to an `ApiError`. */
export function createTransport(
  serverUrl: string,
  listener: TransportListener,
): SendRequest {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: { indexes: null },
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });

  function reportUnreachable(code: string, message: string): ApiError {
    listener.onUnreachable();
    return new ApiError(null, { code, message });
  }

  return async request => {
    const sentAtMs = Date.now();
    const response = await http.request(request).catch((error: AxiosError) => {
      const isTimeout = error.code === AxiosError.ETIMEDOUT;
      throw reportUnreachable(isTimeout ? 'timeout' : 'offline', error.message);
    });
    const serverTimeMs = Number(response.headers[SERVER_TIME_HEADER]);
    if (!serverTimeMs) {
      // A captive portal or a proxy answered in place of the server.
      throw reportUnreachable(
        'offline',
        `Response with status=${response.status} has no ${SERVER_TIME_HEADER} header`,
      );
    }
    listener.onResponse(serverTimeMs, sentAtMs);
    if (response.status >= 400) {
      throw new ApiError(response.status, {
        code: 'server_error',
        message: `url=${request.url} answered status=${response.status}`,
        ...(typeof response.data === 'object' ? response.data : {}),
      });
    }
    return response.data;
  };
}
