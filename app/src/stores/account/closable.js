const never = () => new Promise(() => {});

/**
 * An account's own hold on the API. Once it is closed, nothing more is sent and
 * no reply arrives, so nothing of one account can reach the next.
 */
export default function closable(api) {
  let isOpen = true;
  const guarded =
    (call) =>
    (...args) =>
      isOpen ? call(...args).finally(() => isOpen || never()) : never();
  return {
    api: Object.fromEntries(
      Object.entries(api).map(([name, call]) => [name, guarded(call)]),
    ),
    close: () => (isOpen = false),
  };
}
