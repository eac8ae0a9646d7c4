import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../constants/theme';
import { useAttachmentImageUri } from '../../hooks/attachmentFiles';
import { t } from '../../i18n';
import { checkOnline } from '../../services/networkToasts';
import type { Schemas } from '../../types/api';
import { MessageTime } from '../thread/MessageTime';
import { ImageViewer } from './ImageViewer';

type Attachment = Schemas['Attachment'];

const MAX_SIDE = 220;
const MIN_SIDE = 120;

/** Reserves the final size before the image loads, so that the thread does not shift. */
function getThumbnailSize({ width, height }: Attachment): { width: number; height: number } {
  const aspectRatio = (width ?? 1) / (height ?? 1);
  const clampSide = (side: number): number => Math.min(MAX_SIDE, Math.max(MIN_SIDE, side));
  return { width: clampSide(MAX_SIDE * aspectRatio), height: clampSide(MAX_SIDE / aspectRatio) };
}

interface ImageAttachmentProps {
  attachment: Attachment;
  time?: string;
}

export function ImageAttachment({ attachment, time }: ImageAttachmentProps): ReactElement {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { data: uri, isFetching, refetch } = useAttachmentImageUri(attachment, 'thumbnail');

  function handlePress(): void {
    Keyboard.dismiss();
    if (uri) setIsViewerOpen(true);
    else if (checkOnline()) void refetch();
  }

  return (
    <>
      <Touchable
        aria-label={t('attachments.labels.view', { name: attachment.name })}
        onPress={handlePress}
        style={[styles.frame, getThumbnailSize(attachment)]}
      >
        {!!uri && (
          <Image
            accessibilityLabel={attachment.name}
            source={uri}
            style={StyleSheet.absoluteFill}
          />
        )}
        {!uri && isFetching && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
        {!uri && !isFetching && (
          <>
            <Icon name="refresh" size={24} color="textSecondary" />
            <Text variant="caption" align="center" style={styles.error}>
              {t('attachments.errors.image')}
            </Text>
          </>
        )}
        {!!time && (
          <View style={styles.time}>
            <MessageTime time={time} color="onAccent" />
          </View>
        )}
      </Touchable>
      {isViewerOpen && (
        <ImageViewer
          attachment={attachment}
          thumbnailUri={uri}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.bubble,
    backgroundColor: colors.track,
  },
  error: { padding: spacing.sm },
  time: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
