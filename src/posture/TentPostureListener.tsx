import { useEffect } from 'react';
import { useNavigator } from '../core/ScreenContext';
import { useStore, useStoreSelector } from '../core/Store';
import { usePostureStore } from './PostureStore';

/** Opens the Distance View once for each tent posture. */
export function TentPostureListener() {
  const store = usePostureStore();
  const { openScreen } = useNavigator();
  const isTent = useStoreSelector(store, ({ posture }) => posture === 'tent');
  const isTentHandled = useStore(store.isTentHandled);

  useEffect(() => {
    if (isTent && !isTentHandled) openScreen('distance', { isOpenedByPosture: true });
  }, [isTent, isTentHandled, openScreen]);

  return null;
}
