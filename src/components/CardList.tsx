import { useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View, type RefreshControlProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../constants/theme';
import { t } from '../i18n';
import type { LabeledAction } from '../types/ui';
import { Button } from './Button';
import { GroupItem } from './Card';
import { SectionLabel } from './Section';

export interface CardSection {
  key: string;
  /** Without a title, the card continues the previous section. */
  title?: string;
  action?: LabeledAction;
  /** Each element needs a key. */
  rows: ReactElement[];
  /** Hides the rows after `rowCount` behind a button with `label`. */
  collapse?: { rowCount: number; label: string };
  hasDividers?: boolean;
}

interface CardListProps {
  header: ReactElement;
  sections: CardSection[];
  refreshControl: ReactElement<RefreshControlProps>;
}

/** A virtualized list of cards, each of which can be collapsed to its first rows. */
export function CardList({ header, sections, refreshControl }: CardListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [isExpandedByKey, setIsExpandedByKey] = useState<Record<string, boolean>>({});

  function getVisibleRows({ key, rows, collapse }: CardSection): ReactElement[] {
    // The button takes the space of one row, so hiding a single row saves nothing.
    if (!collapse || rows.length <= collapse.rowCount + 1) return rows;
    const isExpanded = isExpandedByKey[key];
    return [
      ...(isExpanded ? rows : rows.slice(0, collapse.rowCount)),
      <Button
        key="toggle"
        variant="text"
        label={isExpanded ? t('common.actions.showFewer') : collapse.label}
        onPress={() => setIsExpandedByKey({ ...isExpandedByKey, [key]: !isExpanded })}
      />,
    ];
  }

  return (
    <SectionList
      sections={sections.map((section) => ({ ...section, data: getVisibleRows(section) }))}
      ListHeaderComponent={header}
      renderSectionHeader={({ section: { title, action } }) => (
        <View style={title ? styles.label : styles.cardGap}>
          {!!title && <SectionLabel title={title} action={action} />}
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <View style={styles.row}>
          <GroupItem
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
            hasDivider={section.hasDividers}
          >
            {item}
          </GroupItem>
        </View>
      )}
      initialNumToRender={20}
      stickySectionHeadersEnabled={false}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
    />
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: sizes.gutter, paddingTop: spacing.lg },
  cardGap: { height: spacing.sm },
  row: { paddingHorizontal: sizes.gutter },
});
