// Browsers have no call to announce a message. They read out changes to a status region.

import type { ReactNode } from 'react';

import { Label } from './Label';
import { View } from './styled';

export function Announcement({ message }: { message: string | null }): ReactNode {
  return (
    <View role="status" className="absolute h-px w-px overflow-hidden opacity-0">
      <Label>{message}</Label>
    </View>
  );
}
