import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { QueryView } from '../../containers/QueryView';
import { t } from '../../i18n';
import type { ProductFacets } from '../../services/api/products';
import {
  formatSelection,
  getFilterGroups,
  toggleValue,
  type FilterGroup,
  type FilterName,
} from './filterSelection';

interface FilterValueProps {
  values: string[];
  onChange: (values: string[]) => void;
}

function FilterOptions({
  groups,
  values,
  onChange,
}: FilterValueProps & { groups: FilterGroup[] }): ReactElement | ReactElement[] {
  if (groups.length === 0) {
    return <EmptyState isCompact icon="options-outline" title={t('products.filters.empty')} />;
  }
  return groups.map(({ title = '', options }) => (
    <View key={title}>
      {/* Not a SectionLabel: upper case would change a name such as "pH". */}
      {!!title && (
        <Text role="heading" variant="captionStrong" color="textSecondary">
          {title}
        </Text>
      )}
      <ChipRow isWrapping>
        {options.map(({ value, label, count }) => (
          <Chip
            key={value}
            kind="multiple"
            label={label}
            count={count}
            isSelected={values.includes(value)}
            onPress={() => onChange(toggleValue(values, value))}
          />
        ))}
      </ChipRow>
    </View>
  ));
}

interface FilterChipProps extends FilterValueProps {
  name: FilterName;
  facets: UseQueryResult<ProductFacets>;
}

/** A chip and its sheet. Each selection applies at once, so dismissing the sheet loses nothing. */
export function FilterChip({ name, facets, values, onChange }: FilterChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`products.filters.${name}`);
  const hasSelection = values.length > 0;
  const clearAction = { label: t('common.actions.clear'), onPress: () => onChange([]) };
  const buttonLabel = facets.data
    ? t('products.filters.show', { count: facets.data.totalCount })
    : t('common.actions.done');

  return (
    <>
      <Chip
        kind="menu"
        label={formatSelection(name, values)}
        accessibilityLabel={[title, ...values].join(', ')}
        isSelected={hasSelection}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={title}
        onClose={() => setIsOpen(false)}
        action={hasSelection ? clearAction : undefined}
        footer={<Button label={buttonLabel} onPress={() => setIsOpen(false)} />}
      >
        {facets.isLoading ? (
          <View style={styles.loading}>
            <LoadingState />
          </View>
        ) : (
          <QueryView query={facets} skeleton="rows">
            {(data) => (
              <FilterOptions
                groups={getFilterGroups(data, name)}
                values={values}
                onChange={onChange}
              />
            )}
          </QueryView>
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  loading: { minHeight: 132 },
});
