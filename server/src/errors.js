/** A refusal for the operator; its message is printed without a stack trace. */
export class OperatorError extends Error {}

/**
 * A refusal for an API client. The response's message is the translation of
 * `errors.<code>`, with `values` filled in.
 */
export class RequestError extends Error {
  constructor(statusCode, { code, field, values }) {
    super(`${code} ${JSON.stringify({ field, ...values })}`);
    this.statusCode = statusCode;
    this.code = code;
    this.field = field;
    this.values = values;
  }
}

export class UnauthorizedError extends RequestError {
  constructor() {
    super(401, { code: 'UNAUTHORIZED' });
  }
}

export class NotFoundError extends RequestError {
  constructor() {
    super(404, { code: 'NOT_FOUND' });
  }
}

export class ConflictError extends RequestError {
  constructor(violation) {
    super(409, violation);
  }
}

export class PayloadTooLargeError extends RequestError {
  constructor(violation = { code: 'PAYLOAD_TOO_LARGE' }) {
    super(413, violation);
  }
}

export class ValidationError extends RequestError {
  constructor(violation) {
    super(422, violation);
  }
}

export class RateLimitError extends RequestError {
  constructor(retryAfterMs) {
    super(429, {
      code: 'TOO_MANY_REQUESTS',
      values: { count: Math.ceil(retryAfterMs / 60_000) },
    });
    this.retryAfterSeconds = Math.ceil(retryAfterMs / 1000);
  }
}

/** Throws the result of a domain validator unless it is null. */
export function throwIfInvalid(violation) {
  if (violation) {
    throw new ValidationError(violation);
  }
}
