import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { whenInFront } from '../../device/foreground.js';
import { useStores } from '../../stores/context.js';
import { bestEffort } from '../../stores/StorageStore.js';

/**
 * For an observer that shows a complaint's code. A "Keep nothing" report leaves
 * the storage as soon as its code is in view, and the memory with this screen.
 */
export default function useNoTrace(id) {
  const { book } = useStores().complaints;
  const { keepNothing, refCode } = book.byId.get(id) ?? {};
  const isDone =
    useIsFocused() &&
    Boolean(keepNothing && refCode) &&
    book.additionsTo(id).length === 0;

  useEffect(() => {
    if (!isDone) return undefined;
    return whenInFront(() =>
      bestEffort(book.update(id, { inMemoryOnly: true })),
    );
  }, [book, id, isDone]);

  useEffect(
    () => () => {
      if (book.byId.get(id)?.inMemoryOnly) bestEffort(book.remove(id));
    },
    [book, id],
  );
}
