function getViolationCode({ code, origin, minimum, message }) {
  // A schema can name its own error code as the issue's message.
  if (/^[A-Z_]+$/.test(message)) {
    return message;
  }
  if (code === 'too_big') {
    return (
      { string: 'TEXT_TOO_LONG', array: 'TOO_MANY_ITEMS' }[origin] ??
      'VALUE_TOO_HIGH'
    );
  }
  if (code === 'too_small' && origin === 'number') {
    return 'VALUE_TOO_LOW';
  }
  if (code === 'too_small' && minimum === 1) {
    return 'VALUE_REQUIRED';
  }
  return 'VALUE_INVALID';
}

/** Turns a zod issue into the `{ code, field, values }` of a ValidationError. */
export function describeSchemaIssue(issue) {
  return {
    code: getViolationCode(issue),
    field: issue.path.join('.') || undefined,
    values: { minimum: issue.minimum, maximum: issue.maximum },
  };
}
