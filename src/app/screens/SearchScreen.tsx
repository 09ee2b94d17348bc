// Looking up any word of the course.

import { useDeferredValue, useState, type ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native';

import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { View } from '@/components/ui/styled';
import { SearchResults } from '@/components/words/SearchResults';
import { useMenus } from '@/context/presentation-context';

export function SearchScreen(): ReactElement {
  const { search } = useMenus();
  const [query, setQuery] = useState('');
  // A typed letter shows before its results do.
  const searched = useDeferredValue(query);
  return (
    // Android needs the padding too, as it does not resize a window that runs edge to edge.
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Screen title={search.title}>
        <View className="px-4 pt-2.5">
          <SearchField
            label={search.title}
            hint={search.field}
            clearLabel={search.clear}
            value={query}
            onChange={setQuery}
          />
        </View>
        <SearchResults query={searched.trim()} />
      </Screen>
    </KeyboardAvoidingView>
  );
}
