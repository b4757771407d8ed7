/** Many clients send a JSON content type with every request, which Fastify refuses without a body. */
export function acceptEmptyJsonBodies(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => parseJson(request, text || '{}', done),
  );
}
