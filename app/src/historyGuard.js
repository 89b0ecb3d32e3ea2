/**
 * Overrides for the stack's router. A browser's history remembers whole stacks,
 * and restores them by a reset. Once the app has itself reset the stack, to hide
 * what was on it, the history may still close screens but reopens none.
 */
export default function historyGuard(router) {
  let hasHidden = false;
  return {
    getStateForAction(state, action, options) {
      const isReset = action.type === 'RESET';
      const isFromHistory = isReset && action.payload?.stale === false;
      if (isReset && !isFromHistory && action.source) hasHidden = true;
      if (!isFromHistory || !hasHidden) {
        return router.getStateForAction(state, action, options);
      }
      const remembered = action.payload.routes.map(({ key }) => key);
      const routes = state.routes.filter(
        ({ key }, index) => index === 0 || remembered.includes(key),
      );
      return { ...state, index: routes.length - 1, routes };
    },
  };
}
