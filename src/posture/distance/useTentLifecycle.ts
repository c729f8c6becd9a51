import { useEffect } from 'react';
import { useAutoClose } from '../../core/ScreenContext';
import { useStoreSelector } from '../../core/Store';
import { usePostureStore } from '../PostureStore';

/**
 * Records that the current tent posture has had its Distance View, so that closing the view does
 * not reopen it. With `isOpenedByPosture`, closes the view when the posture ends.
 */
export function useTentLifecycle(isOpenedByPosture: boolean): void {
  const store = usePostureStore();
  const isTent = useStoreSelector(store, ({ posture }) => posture === 'tent');

  useEffect(() => {
    if (isTent) store.isTentHandled.set(true);
  }, [store, isTent]);
  useAutoClose(isOpenedByPosture && !isTent);
}
