import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { ModalWindow } from '../../components/ModalWindow';
import { Text } from '../../components/Text';
import { ToastHost } from '../../components/ToastHost';
import { colors, sizes, spacing } from '../../constants/theme';
import { useAttachmentImageUri } from '../../hooks/attachmentFiles';
import { t } from '../../i18n';
import type { Schemas } from '../../types/api';
import { useAttachmentOpener } from './useAttachmentOpener';
import { ZoomableView } from './ZoomableView';

interface ImageViewerProps {
  attachment: Schemas['Attachment'];
  /** Shown until the original is on the device. */
  thumbnailUri?: string;
  onClose: () => void;
}

export function ImageViewer({ attachment, thumbnailUri, onClose }: ImageViewerProps): ReactElement {
  const { name } = attachment;
  const insets = useSafeAreaInsets();
  const original = useAttachmentImageUri(attachment, 'original');
  const opener = useAttachmentOpener(attachment);

  return (
    <ModalWindow accessibilityLabel={name} onRequestClose={onClose}>
      <StatusBar style="light" />
      <GestureHandlerRootView
        style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          <IconButton
            icon="close"
            color="onAccent"
            accessibilityLabel={t('common.actions.close')}
            onPress={onClose}
          />
          <Text
            variant="bodyStrong"
            color="onAccent"
            align="center"
            numberOfLines={1}
            style={styles.fill}
          >
            {name}
          </Text>
          <IconButton
            icon="share-outline"
            color="onAccent"
            isBusy={original.isLoading || opener.progress !== undefined}
            accessibilityLabel={t('attachments.labels.share', { name })}
            onPress={() => opener.open('shareFile')}
          />
        </View>
        <ZoomableView>
          <Image
            accessibilityLabel={name}
            source={original.data ?? thumbnailUri}
            contentFit="contain"
            allowDownscaling={false}
            style={styles.fill}
          />
        </ZoomableView>
      </GestureHandlerRootView>
      <ToastHost isInModal />
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.text },
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  fill: { flex: 1 },
});
