import { useEffect, useEffectEvent } from 'react';

const PAN = 80;
const KEY_MOVES = {
  '+': { steps: 1 },
  '-': { steps: -1 },
  '=': { steps: 1 },
  ArrowDown: { to: { x: 0, y: -PAN } },
  ArrowLeft: { to: { x: PAN, y: 0 } },
  ArrowRight: { to: { x: -PAN, y: 0 } },
  ArrowUp: { to: { x: 0, y: PAN } },
};

/** Zooms with the wheel or a trackpad's pinch, and pans with the arrow keys. */
export default function useWheelAndKeys(view, onMove) {
  const move = useEffectEvent(onMove);

  useEffect(() => {
    const element = view.current;
    const listening = new AbortController();
    const listen = (type, listener) =>
      element.addEventListener(type, listener, {
        passive: false,
        signal: listening.signal,
      });

    listen('wheel', (event) => {
      event.preventDefault();
      const { height, left, top, width } = element.getBoundingClientRect();
      move({
        from: {
          x: event.clientX - left - width / 2,
          y: event.clientY - top - height / 2,
        },
        // A trackpad's pinch is a wheel with Control held, in smaller amounts.
        steps: -event.deltaY / (event.ctrlKey ? 70 : 200),
      });
    });
    listen('keydown', (event) => {
      if (
        !KEY_MOVES[event.key] ||
        event.altKey ||
        event.ctrlKey ||
        event.metaKey
      )
        return;
      event.preventDefault();
      move(KEY_MOVES[event.key]);
    });

    element.tabIndex = 0;
    // With "hidden", focusing a marker at the edge would scroll the map.
    Object.assign(element.style, {
      cursor: 'grab',
      overflow: 'clip',
      touchAction: 'none',
    });
    return () => listening.abort();
  }, [view]);
}
