// React Native's native renderer, as far as React and a test need it: a tree of
// views that takes events. Nothing is laid out or drawn.

const TOUCH = { identifier: 0, locationX: 1, locationY: 1, pageX: 1, pageY: 1 };

const isHidden = ({ props }) =>
  props.accessibilityElementsHidden ||
  props.importantForAccessibility === 'no-hide-descendants';

const shownWithin = (view) =>
  isHidden(view) ? [] : [view, ...view.children.flatMap(shownWithin)];

export const textOf = (view) =>
  view.name === 'RCTRawText'
    ? view.props.text
    : view.children.map(textOf).join('');

export function makeFabric() {
  let roots = [];
  let dispatch;

  const clone = (view, children, changes) => ({
    ...view,
    children,
    props: { ...view.props, ...changes },
  });

  const send = ({ handle, tag }, type, event) =>
    dispatch(handle, type, { target: tag, ...event });

  return {
    manager: {
      appendChild: (parent, child) => parent.children.push(child),
      appendChildToSet: (set, child) => set.push(child),
      cloneNodeWithNewChildren: (view) => clone(view, []),
      cloneNodeWithNewChildrenAndProps: (view, props) => clone(view, [], props),
      cloneNodeWithNewProps: (view, props) => clone(view, view.children, props),
      completeRoot: (rootTag, set) => void (roots = set),
      createChildSet: () => [],
      createNode: (tag, name, rootTag, props, handle) => ({
        children: [],
        handle,
        name,
        props: props ?? {},
        tag,
      }),
      dispatchCommand() {},
      registerEventHandler: (handler) => void (dispatch = handler),
      sendAccessibilityEvent() {},
      setIsJSResponder() {},
    },
    send,
    tap(view) {
      const touch = { ...TOUCH, target: view.tag, timestamp: Date.now() };
      const event = { ...touch, changedTouches: [touch] };
      send(view, 'topTouchStart', { ...event, touches: [touch] });
      send(view, 'topTouchEnd', { ...event, touches: [] });
    },
    /** The views that a screen reader would reach. */
    views: () => roots.flatMap(shownWithin),
  };
}
