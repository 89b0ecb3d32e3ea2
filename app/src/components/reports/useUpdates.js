import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { whenInFront } from '../../device/foreground.js';
import { useStores } from '../../stores/context.js';
import Loadable from '../../stores/Loadable.js';

/**
 * A Loadable that brings the filed reports up to date, or the one with this `id`.
 * While it `isOn`, it loads whenever the person returns to the screen or the app.
 */
export default function useUpdates({ id, isOn = true } = {}) {
  const { filed } = useStores().complaints;
  const update = useMemo(
    () => new Loadable(() => filed.refresh(id)),
    [filed, id],
  );
  useFocusEffect(
    useCallback(
      () => (isOn ? whenInFront(update.load) : undefined),
      [isOn, update],
    ),
  );
  return update;
}
