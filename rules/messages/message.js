// A message is a key of the catalog, followed by its parameters if it has any.
// It is text, so it passes unchanged through zod, a reply and a device's storage,
// and is put into a language only when someone reads it.

export const message = (key, params) => `${key} ${JSON.stringify(params)}`;

export function readMessage(text) {
  const [, key = text, params] = /^([\w.]+) (\{.*\})$/s.exec(text) ?? [];
  return { key, params: params && JSON.parse(params) };
}
