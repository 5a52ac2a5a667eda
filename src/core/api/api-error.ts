import type { Schemas } from './api.interface';

type ErrorBody = Pick<Schemas['ErrorResponse'], 'code' | 'message'> &
  Partial<Schemas['ErrorResponse']>;

export class ApiError extends Error {
  readonly code: string;
  readonly details: Record<string, unknown>;
  readonly fields: Schemas['FieldError'][];

  /** `status` is null when the Wardiya server did not answer. */
  constructor(readonly status: number | null, body: ErrorBody) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.details = body.details ?? {};
    this.fields = body.fields ?? [];
  }

  get isRetryable(): boolean {
    const { status } = this;
    return status === null || status === 408 || status === 429 || status >= 500;
  }
}

export function hasErrorStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}
