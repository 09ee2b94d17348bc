// Browsers have no call to announce a message. They read out changes to a status region.

import type { ReactNode } from 'react';
import { Text } from 'react-native';

export function Announcement({ message }: { message: string | null }): ReactNode {
  return (
    <Text role="status" className="absolute h-px w-px overflow-hidden opacity-0">
      {message}
    </Text>
  );
}
