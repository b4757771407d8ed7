/**
 * An HTTP client whose calls resolve to `{ status, headers, body }`. body is
 * parsed JSON, or a Buffer for any other content type.
 */
export function createApiClient(baseUrl, token) {
  async function sendRequest(method, path, body, headers) {
    const response = await fetch(baseUrl + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    const content = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(content) : content,
    };
  }

  return {
    sendRequest,
    get: (path, headers) => sendRequest('GET', path, undefined, headers),
    post: (path, body, headers) => sendRequest('POST', path, body, headers),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: path => sendRequest('DELETE', path),
  };
}

/** The body of a response that a test's set-up relies on. */
export async function requireSuccess(responsePromise) {
  const { status, body } = await responsePromise;
  if (status >= 300) {
    throw new Error(
      `Set-up request failed with ${status}: ${JSON.stringify(body)}`,
    );
  }
  return body;
}
