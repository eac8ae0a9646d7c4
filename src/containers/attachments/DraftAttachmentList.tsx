import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Group } from '../../components/Card';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import type { AttachmentDraft } from '../../hooks/attachments';
import { DraftAttachmentRow } from './DraftAttachmentRow';

interface DraftAttachmentListProps {
  draft: AttachmentDraft;
  /** `rows` is for a form. `strip` scrolls sideways above a composer and has its own gutters. */
  layout?: 'rows' | 'strip';
  isDisabled?: boolean;
}

export function DraftAttachmentList({
  draft: { files, retry, remove },
  layout = 'rows',
  isDisabled,
}: DraftAttachmentListProps): ReactElement | null {
  const stripRef = useRef<ScrollView>(null);
  if (files.length === 0) return null;
  const rowProps = { retry, remove, isDisabled };

  if (layout === 'rows') {
    return (
      <Group>
        {files.map((file) => (
          <DraftAttachmentRow key={file.id} file={file} {...rowProps} />
        ))}
      </Group>
    );
  }
  return (
    <ScrollView
      ref={stripRef}
      horizontal
      // Shows the file that was just added.
      onContentSizeChange={() => stripRef.current?.scrollToEnd()}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {files.map((file) => (
        <View
          key={file.id}
          style={[styles.tile, file.uploadState?.status === 'failed' && styles.failedTile]}
        >
          <DraftAttachmentRow isCompact file={file} {...rowProps} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  stripContent: { gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingTop: spacing.sm },
  tile: {
    width: 220,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  failedTile: { width: 280, borderColor: colors.danger },
});
