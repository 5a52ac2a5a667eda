import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { Schemas } from '../../src/core';

export interface StubRequest {
  /** Method and path, such as `GET /shifts/today`. */
  route: string;
  query: Record<string, unknown>;
  body: unknown;
  authorization: unknown;
}

/** Return this from a handler for a status other than 200. */
export class StubResponse {
  constructor(
    readonly status: number,
    readonly body: unknown,
    readonly headers?: Record<string, string>,
  ) {}
}

export function buildErrorResponse(
  status: number,
  code: string,
  extra: Partial<Schemas['ErrorResponse']> = {},
): StubResponse {
  return new StubResponse(status, { code, message: code, ...extra });
}

export function throwTimeout(): never {
  throw new AxiosError('timeout', AxiosError.ETIMEDOUT);
}

/** A response body, a `StubResponse`, or a function of the request that returns either. */
export type StubHandler = ((request: StubRequest) => unknown) | object | null;

/** Canned HTTP responses for the axios instances created after it. Unknown routes answer 404. */
export class HttpStub {
  handlers: Record<string, StubHandler>;
  requests: StubRequest[] = [];
  isReachable = true;
  clockOffsetMs = 0;

  constructor(handlers: Record<string, StubHandler> = {}) {
    this.handlers = {
      'GET /health': { status: 'ok' },
      'POST /sync': ({ body }: StubRequest) => ({
        results: (body as Schemas['SyncRequest']).items.map(() => ({
          status: 200,
        })),
      }),
      ...handlers,
    };
    axios.defaults.adapter = config => this.answerRequest(config);
  }

  getRequests(route: string): StubRequest[] {
    return this.requests.filter(request => request.route === route);
  }

  getSyncedItems(): Schemas['SyncItem'][] {
    return this.getRequests('POST /sync').flatMap(
      ({ body }) => (body as Schemas['SyncRequest']).items,
    );
  }

  private async answerRequest(config: InternalAxiosRequestConfig) {
    if (!this.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    const request: StubRequest = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      query: config.params ?? {},
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      authorization: config.headers.Authorization,
    };
    this.requests.push(request);
    const { [request.route]: handler = buildErrorResponse(404, 'not_found') } =
      this.handlers;
    const result =
      typeof handler === 'function' ? await handler(request) : handler;
    const { status, body, headers } =
      result instanceof StubResponse ? result : new StubResponse(200, result);
    return {
      config,
      status,
      statusText: '',
      data: JSON.stringify(body),
      headers: headers ?? {
        'x-server-time': String(Date.now() + this.clockOffsetMs),
      },
    };
  }
}
