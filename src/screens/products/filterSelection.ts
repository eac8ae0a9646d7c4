import { t } from '../../i18n';
import type { ProductFacets } from '../../services/api/products';

export const FILTER_NAMES = ['industry', 'application', 'char'] as const;

export type FilterName = (typeof FILTER_NAMES)[number];

/** The selected values of each query parameter. A `char` value is `Name:Value`. */
export type FilterSelection = Record<FilterName, string[]>;

export const EMPTY_SELECTION: FilterSelection = { industry: [], application: [], char: [] };

interface FilterOption {
  value: string;
  label: string;
  count: number;
}

export interface FilterGroup {
  title?: string;
  options: FilterOption[];
}

/** One group of tags, or one group per characteristic. Omits a group without options. */
export function getFilterGroups(facets: ProductFacets, name: FilterName): FilterGroup[] {
  const tags = name === 'industry' ? facets.industries : facets.applications;
  const groups: FilterGroup[] =
    name === 'char'
      ? facets.characteristics.map(({ name: title, values }) => ({
          title,
          options: values.map(({ value, count }) => ({
            value: `${title}:${value}`,
            label: value,
            count,
          })),
        }))
      : [{ options: tags.map((tag) => ({ ...tag, label: tag.value })) }];
  return groups.filter((group) => group.options.length > 0);
}

export function toggleValue(values: string[], value: string): string[] {
  return values.includes(value) ? values.filter((item) => item !== value) : [...values, value];
}

/** The filter's name, or its first selected value with the number of further ones. */
export function formatSelection(name: FilterName, values: string[]): string {
  const [firstValue, ...otherValues] = values;
  if (firstValue === undefined) return t(`products.filters.${name}`);
  const value = name === 'char' ? firstValue.replace(':', ': ') : firstValue;
  if (otherValues.length === 0) return value;
  return t('products.filters.selection', { value, count: otherValues.length });
}
