// The flat, rounded ground that most things stand on.

import type { ReactElement } from 'react';
import { type ViewProps } from 'react-native';

import { View } from './styled';
import { Tappable, type TappableProps } from './Tappable';

// Each has a border, so that a change of look moves nothing.
const LOOKS = {
  plain: 'border-surface bg-surface',
  featured: 'border-brandwash bg-brandwash',
  current: 'border-brand bg-brandwash',
  right: 'border-good bg-goodwash',
  wrong: 'border-bad bg-badwash',
};

type Looks = { look?: keyof typeof LOOKS; className?: string };

function classesOf({ look = 'plain', className = '' }: Looks): string {
  return `rounded-card border ${LOOKS[look]} ${className}`;
}

export function Card({ look, className, ...view }: ViewProps & Looks): ReactElement {
  return <View className={classesOf({ look, className })} {...view} />;
}

export function TappableCard({ look, className, ...tappable }: TappableProps & Looks): ReactElement {
  return <Tappable className={classesOf({ look, className })} {...tappable} />;
}
