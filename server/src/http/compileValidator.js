import { NotFoundError, ValidationError } from '../errors.js';
import { describeSchemaIssue } from './describeSchemaIssue.js';

/** Fastify's validator for zod schemas. A malformed id in the path is a 404. */
export function compileValidator({ schema, httpPart }) {
  return input => {
    const result = schema.safeParse(input ?? {});
    if (result.success) {
      return { value: result.data };
    }
    if (httpPart === 'params') {
      return { error: new NotFoundError() };
    }
    return {
      error: new ValidationError(describeSchemaIssue(result.error.issues[0])),
    };
  };
}
