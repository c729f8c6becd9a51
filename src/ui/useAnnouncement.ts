import { useEffect } from 'react';
import { useCore } from '../core/Core';

/** Has a screen reader say `text` when it appears or changes. */
export function useAnnouncement(text: string | undefined): void {
  const { device } = useCore();
  useEffect(() => {
    if (text !== undefined) device.announceText(text);
  }, [device, text]);
}
