let hasFailed = false;

export default async function loadBeyondHome() {
  // A page remembers an import that failed, so only a new page can try again.
  if (hasFailed) location.reload();
  // Home is painted first, so that nothing shares the connection with it.
  await new Promise((resolve) => setTimeout(resolve, 50));
  return import('./beyondHome.js').catch((cause) => {
    hasFailed = true;
    throw new Error('common.unreachable', { cause });
  });
}
