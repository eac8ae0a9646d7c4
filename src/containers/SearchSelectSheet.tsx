import type { ReactElement } from 'react';

import { OptionRow } from '../components/OptionRow';
import { Panel } from '../components/Panel';
import { SearchField, type SearchFieldProps } from '../components/SearchField';
import { Sheet, type SheetProps } from '../components/Sheet';
import { t } from '../i18n';
import type { SelectOption } from '../types/ui';
import { QueryList, type ListQuery } from './QueryList';

interface SearchSelectSheetProps<Item> extends Pick<SheetProps, 'isVisible' | 'title' | 'onClose'> {
  search: SearchFieldProps;
  /** The results for `search.value`. */
  query: ListQuery<Item>;
  getOption: (item: Item) => SelectOption;
  value?: string | null;
  onSelect: (item: Item) => void;
}

/** Selects one record from a paged server search, then closes. */
export function SearchSelectSheet<Item>({
  search,
  query,
  getOption,
  value,
  onSelect,
  ...sheetProps
}: SearchSelectSheetProps<Item>): ReactElement {
  function renderOption(item: Item): ReactElement {
    const option = getOption(item);
    return (
      <OptionRow
        label={option.label}
        description={option.description}
        isSelected={option.value === value}
        onPress={() => {
          onSelect(item);
          sheetProps.onClose();
        }}
      />
    );
  }

  return (
    <Sheet {...sheetProps} layout="list" onClosed={() => search.onChangeText('')}>
      <Panel variant="toolbar">
        <SearchField {...search} />
      </Panel>
      <QueryList
        layout="plain"
        query={query}
        getKey={(item) => getOption(item).value}
        renderItem={renderOption}
        empty={{
          isCompact: true,
          icon: 'search-outline',
          title: t(search.value ? 'common.select.noMatch' : 'common.select.empty'),
        }}
      />
    </Sheet>
  );
}
