/**
 * A failed call to the backend. status is the HTTP status, or null if no answer
 * arrived. code, message and field are those of the server's error body.
 */
export class ApiError extends Error {
  constructor({ status, code, message, field }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.field = field;
  }

  get isNetworkError() {
    return this.status === null;
  }
}

export function createNetworkError(message) {
  return new ApiError({ status: null, code: 'NETWORK_ERROR', message });
}

/** Logs a caught error unless it is a failed call, so that bugs aren't hidden. */
export function logUnexpectedError(error) {
  if (!(error instanceof ApiError)) {
    console.error(error);
  }
}
