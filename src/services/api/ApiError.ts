import * as v from 'valibot';
import { SlotSchema } from '../../types/entitlement';
import type { components } from './schema.generated';

type ErrorBody = components['schemas']['Error'];

/**
 * The server's codes, and two of the client's own: `unreachable` for a timeout, a network failure
 * or a reply that is not the server's, and `notConfigured` for a build without a server.
 */
type ApiErrorCode = ErrorBody['code'] | 'unreachable' | 'notConfigured';

const ErrorBodySchema = v.object({
  // A newer server can send a code that this version does not list.
  code: v.custom<ErrorBody['code']>(code => typeof code === 'string'),
  message: v.string(),
  slots: v.optional(v.array(SlotSchema)),
  retryAfterSeconds: v.optional(v.number()),
}) satisfies v.GenericSchema<ErrorBody>;

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly details: Pick<ErrorBody, 'slots' | 'retryAfterSeconds'> = {},
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

/** Returns null when `body` is not one of the server's errors, such as a proxy's error page. */
export function parseErrorBody(body: unknown): ApiError | null {
  const parsed = v.safeParse(ErrorBodySchema, body);
  if (!parsed.success) {
    return null;
  }
  const { code, message, ...details } = parsed.output;
  return new ApiError(code, message, details);
}

/** Returns null for an error that is not an ApiError. */
export function getApiErrorCode(error: unknown): ApiErrorCode | null {
  return error instanceof ApiError ? error.code : null;
}
