import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { FileSource } from '../../adapters/filePicker';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../constants/theme';
import { t } from '../../i18n';

const SOURCE_BADGES = {
  camera: { icon: 'camera-outline', tone: 'blue' },
  photos: { icon: 'images-outline', tone: 'purple' },
  documents: { icon: 'document-outline', tone: 'orange' },
} as const;

interface AttachSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** Runs after the sheet has left the screen, when iOS can present a system picker. */
  onSelect: (source: FileSource) => unknown;
  sources?: FileSource[];
  hint?: string;
}

export function AttachSheet({
  isVisible,
  onClose,
  onSelect,
  sources = ['camera', 'photos', 'documents'],
  hint = t('attachments.sheet.hint'),
}: AttachSheetProps): ReactElement {
  const selectedSource = useRef<FileSource | null>(null);

  function selectSource(source: FileSource): void {
    selectedSource.current = source;
    onClose();
  }

  function reportSelection(): void {
    if (selectedSource.current) onSelect(selectedSource.current);
    selectedSource.current = null;
  }

  return (
    <Sheet
      layout="rows"
      title={t('attachments.sheet.title')}
      isVisible={isVisible}
      onClose={onClose}
      onClosed={reportSelection}
    >
      {sources.map((source) => (
        <ListRow
          key={source}
          title={t(`attachments.sheet.${source}`)}
          left={<IconBadge {...SOURCE_BADGES[source]} />}
          hasChevron={false}
          onPress={() => selectSource(source)}
        />
      ))}
      <Text variant="caption" style={styles.hint}>
        {hint}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: sizes.gutter, paddingTop: spacing.sm },
});
