// Read before the navigator rewrites the address.
const { pathname } = location;

/** The `{ name, params }` of the screen that this page's address names, or null. */
export function linkedScreen() {
  const [, businessId] = /^\/b\/([\w-]+)/.exec(pathname) ?? [];
  if (businessId) return { name: 'Business', params: { businessId } };
  return pathname === '/delete-account' ? { name: 'DeleteAccount' } : null;
}
