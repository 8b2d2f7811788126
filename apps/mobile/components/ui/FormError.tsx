import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Text } from './Text';

/** An error that belongs to a whole form and not to one labelled field. */
export function FormError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="footnote" color="danger">
      {message}
    </Text>
  );
}
