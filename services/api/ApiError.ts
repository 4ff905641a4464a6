import type { ProblemCode } from './schema';

/** `network` and `timeout` mean that no response arrived; the server may still have applied the request. */
export type ApiErrorCode = ProblemCode | 'network' | 'timeout';

const TRANSIENT_CODES: ApiErrorCode[] = [
  'network',
  'timeout',
  'rate_limited',
  'unavailable',
  'internal_error',
];

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, ...TRANSIENT_CODES);
}

/** Whether the server refused the request itself, so that neither a retry nor a new sign-in can help. */
export function isRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    !isTransientError(error) &&
    error.code !== 'invalid_token' &&
    error.code !== 'not_a_member'
  );
}
