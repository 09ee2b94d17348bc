// A field that a list below it follows, with a button that clears it.

import { useRef, type ComponentRef, type ReactElement } from 'react';

import { usePalette, useScheme, useTypography } from '@/context/presentation-context';

import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './styled';

type SearchFieldProps = {
  label: string;
  hint: string;
  clearLabel: string;
  value: string;
  onChange: (value: string) => void;
};

// The card's own border shows where typing goes.
const NO_OUTLINE = { outlineStyle: 'solid', outlineWidth: 0 } as const;

export function SearchField({ label, hint, clearLabel, value, onChange }: SearchFieldProps): ReactElement {
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const { soft } = usePalette();
  const scheme = useScheme();
  const { text } = useTypography();

  function clear(): void {
    onChange('');
    input.current?.focus();
  }

  return (
    <Card look="current" className="flex-row items-center pl-3">
      <Icon name="search" color="soft" size={22} />
      <TextInput
        ref={input}
        testID="search-input"
        role="searchbox"
        aria-label={label}
        className="min-h-12 min-w-0 flex-1 px-2 text-ink"
        style={{ fontSize: text.title.fontSize, ...NO_OUTLINE }}
        allowFontScaling={false}
        placeholder={hint}
        placeholderTextColor={soft}
        keyboardAppearance={scheme}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
      />
      {value ? <IconButton icon="close" color="soft" label={clearLabel} onPress={clear} /> : null}
    </Card>
  );
}
