import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { t } from '../i18n';
import type { SelectOption } from '../types/ui';
import { EmptyState } from './EmptyState';
import { OptionRow } from './OptionRow';
import { Panel } from './Panel';
import { SearchField } from './SearchField';
import { Sheet, type SheetProps } from './Sheet';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 10;

interface SelectSheetProps<Value extends string> extends Pick<
  SheetProps,
  'isVisible' | 'title' | 'onClose'
> {
  options: readonly SelectOption<Value>[];
  value?: Value | null;
  onSelect: (value: Value) => void;
}

/** Selects one of a fixed list of options, then closes. A long list gets a search field. */
export function SelectSheet<Value extends string>({
  options,
  value,
  onSelect,
  ...sheetProps
}: SelectSheetProps<Value>): ReactElement {
  const [searchText, setSearchText] = useState('');

  function renderOption(option: SelectOption<Value>): ReactElement {
    return (
      <OptionRow
        key={option.value}
        label={option.label}
        description={option.description}
        isSelected={option.value === value}
        onPress={() => {
          onSelect(option.value);
          sheetProps.onClose();
        }}
      />
    );
  }

  if (options.length <= MAX_OPTION_COUNT_WITHOUT_SEARCH) {
    return (
      <Sheet {...sheetProps} layout="rows">
        {options.map(renderOption)}
        {options.length === 0 && (
          <EmptyState isCompact icon="list-outline" title={t('common.select.empty')} />
        )}
      </Sheet>
    );
  }

  const searchTerm = searchText.trim().toLowerCase();
  return (
    <Sheet {...sheetProps} layout="list" onClosed={() => setSearchText('')}>
      <Panel variant="toolbar">
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('common.actions.search')}
        />
      </Panel>
      <FlatList
        data={options.filter(({ label }) => label.toLowerCase().includes(searchTerm))}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState isCompact icon="search-outline" title={t('common.select.noMatch')} />
        }
      />
    </Sheet>
  );
}
