// Read before the navigator rewrites the address.
const [, id] = /^\/b\/([\w-]+)/.exec(location.pathname) ?? [];

/** The business of the /b/{id} link that opened this page, if one did. */
export const sharedBusinessId = () => id;
