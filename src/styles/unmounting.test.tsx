import { render, screen } from '@testing-library/react-native';
import { rootVariables, StyleCollection } from 'react-native-css/native-internal';

import { View } from '@/components/ui/styled';

// Without the patch in patches/, react-native-css holds on to every element that it has ever styled.
test('an element that leaves the screen is let go', () => {
  const watchers = () =>
    [StyleCollection.styles('bg-page'), rootVariables('page')].map((each) => each.observers.size);
  render(<View className="bg-page" />);
  expect(watchers()).toEqual([1, 1]);
  screen.unmount();
  expect(watchers()).toEqual([0, 0]);
});
