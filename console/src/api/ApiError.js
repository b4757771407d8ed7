/** A failed request. code is the server's, or NETWORK_ERROR if no answer arrived. */
export class ApiError extends Error {
  constructor({ code, message }) {
    super(message);
    this.code = code;
  }
}
