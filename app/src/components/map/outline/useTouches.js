import { useRef } from 'react';

const TAP_SLOP = 6;

/** The middle of one or two fingers on the page, and how far apart they are. */
function gripOf({ nativeEvent: { touches } }) {
  const [a, b = a] = touches;
  return {
    spread: Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY),
    x: (a.pageX + b.pageX) / 2,
    y: (a.pageY + b.pageY) / 2,
  };
}

/**
 * Responder props that turn dragging and pinching into `onMove`, as camera.js's
 * `move` takes it. `hasDragged()` tells the end of a drag from a tap.
 */
export default function useTouches(view, { onMove, onTap }) {
  const gesture = useRef({ hasDragged: false, middle: { x: 0, y: 0 } }).current;

  const regrip = (event) => {
    if (event.nativeEvent.touches.length > 0) gesture.grip = gripOf(event);
  };

  function isDrag(event) {
    const { spread, x, y } = gripOf(event);
    gesture.hasDragged ||=
      spread > 0 ||
      Math.hypot(x - gesture.grip.x, y - gesture.grip.y) > TAP_SLOP;
    return gesture.hasDragged;
  }

  const fromMiddle = ({ x, y }) => ({
    x: x - gesture.middle.x,
    y: y - gesture.middle.y,
  });

  const handlers = {
    // A drag may start on a marker, which then has to let go.
    onMoveShouldSetResponderCapture: (event) =>
      Boolean(gesture.grip) && isDrag(event),
    onResponderEnd: regrip,
    onResponderMove(event) {
      if (!isDrag(event)) return;
      const from = gesture.grip;
      const to = gripOf(event);
      gesture.grip = to;
      const steps =
        from.spread && to.spread ? Math.log2(to.spread / from.spread) : 0;
      onMove({ from: fromMiddle(from), steps, to: fromMiddle(to) });
    },
    onResponderRelease() {
      if (!gesture.hasDragged) onTap();
      // A browser follows the release with a click on what was dragged.
      setTimeout(() => (gesture.hasDragged = false));
    },
    onResponderStart: regrip,
    onResponderTerminationRequest: () => false,
    onStartShouldSetResponder: () => true,
    onStartShouldSetResponderCapture(event) {
      regrip(event);
      if (event.nativeEvent.touches.length === 1) gesture.hasDragged = false;
      view.current.measureInWindow((left, top, width, height) => {
        gesture.middle = { x: left + width / 2, y: top + height / 2 };
      });
      return false;
    },
  };

  return { handlers, hasDragged: () => gesture.hasDragged };
}
