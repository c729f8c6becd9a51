import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** A validation message, which a screen reader announces when it appears. */
export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <Text role="alert" variant="smallLabel" color="danger">
      {message}
    </Text>
  );
}
