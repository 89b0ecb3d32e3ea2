/** The first message for each field of a list of zod issues. */
function messagesByField(issues) {
  const fields = new Map();
  for (const { keys, message, path } of issues) {
    for (const name of path.length > 0 ? [path[0]] : (keys ?? ['body'])) {
      if (!fields.has(name))
        fields.set(name, keys ? 'review.unknownField' : message);
    }
  }
  return Object.fromEntries(fields);
}

/**
 * Returns `{ value }`, or `{ fields }` with a message for each wrong field.
 * `crossErrors` holds the findings of rules that span fields, so that a person
 * sees every mistake at once.
 */
export function validate(schema, input, crossErrors = {}) {
  const { data, error } = schema.safeParse(input, {
    error: () => 'fields.invalid',
  });
  const fields = { ...crossErrors, ...messagesByField(error?.issues ?? []) };
  return Object.keys(fields).length > 0 ? { fields } : { value: data };
}
