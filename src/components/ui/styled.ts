// The components that take `className`. Resolving classes is the largest cost of drawing on a phone, so
// libraries and text get React Native's own.

import { styled } from 'nativewind';
import type { ComponentType } from 'react';
import {
  ScrollView as PlainScrollView,
  TextInput as PlainTextInput,
  View as PlainView,
  type ViewProps,
} from 'react-native';

/** Keeps the component's own type, as the library's mapped one is too large for TypeScript. */
export function withClasses<Component>(component: Component): Component {
  return styled(component as ComponentType<{ style: unknown }>) as Component;
}

export const ScrollView = withClasses(PlainScrollView);
export const TextInput = withClasses(PlainTextInput);
export const View = withClasses(PlainView);

/** A view without classes, for what a list draws many times. */
export const Box: ComponentType<Omit<ViewProps, 'className'>> = PlainView;
