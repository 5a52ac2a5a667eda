import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { normalizeDigits } from '../format/typed-text.util';
import { useDebouncedValue } from '../hooks/debounced-value.hook';
import type { Search } from '../hooks/search.hook';
import { IconButton } from './icon-button.component';
import { TextField } from './text-field.component';

interface SearchFieldProps {
  /** Receives the trimmed text, with ASCII digits, once typing pauses. */
  onSearch(text: string): void;
  placeholder?: string;
  autoFocus?: boolean;
}

export function SearchField({
  onSearch,
  placeholder,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(normalizeDigits(text));
  const reportSearch = useEffectEvent(onSearch);
  useEffect(() => {
    reportSearch(searchText);
  }, [searchText]);
  return (
    <TextField
      isLabelHidden
      label={t('actions.search')}
      placeholder={placeholder ?? t('actions.search')}
      icon="search-outline"
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus={autoFocus}
      maxLength={40}
      value={text}
      onChangeText={setText}
      trailing={
        text ? (
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('actions.clear')}
            onPress={() => setText('')}
          />
        ) : null
      }
    />
  );
}

export function SearchButton({ search }: { search: Search }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={search.isOpen ? 'close' : 'search-outline'}
      label={t(search.isOpen ? 'actions.closeSearch' : 'actions.search')}
      onPress={search.toggle}
    />
  );
}
