import { useStoreSelector } from '../core/Store';
import { useAlarms } from './Alarms';

export function useIsRinging(): boolean {
  return useStoreSelector(useAlarms().ringingAlarms, (alarms) => alarms.length > 0);
}
