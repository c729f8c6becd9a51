import { useEffect } from 'react';
import { useCore } from '../core/Core';
import { Text } from './Text';

/** A validation message, which a screen reader announces when it appears. */
export function FieldError({ message }: { message: string | undefined }) {
  const { device } = useCore();
  useEffect(() => {
    if (message !== undefined) device.announceText(message);
  }, [device, message]);

  if (message === undefined) return null;
  return (
    <Text role="alert" variant="smallLabel" color="danger">
      {message}
    </Text>
  );
}
