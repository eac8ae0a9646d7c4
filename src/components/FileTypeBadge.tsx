import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, tones, type Tone } from '../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const FILE_TYPES: { label: string; tone: Tone; extensions: string[] }[] = [
  { label: 'PDF', tone: 'red', extensions: ['pdf'] },
  { label: 'XLS', tone: 'green', extensions: ['xls', 'xlsx', 'ods', 'csv'] },
  { label: 'DOC', tone: 'blue', extensions: ['doc', 'docx', 'odt'] },
  { label: 'PPT', tone: 'orange', extensions: ['ppt', 'pptx', 'odp'] },
  { label: 'IMG', tone: 'purple', extensions: ['jpg', 'jpeg', 'png', 'webp', 'gif', 'heic'] },
];

/** `fileName` is a name with an extension, or the extension alone. */
export function FileTypeBadge({ fileName }: { fileName: string }): ReactElement {
  const extension = fileName.slice(fileName.lastIndexOf('.') + 1).toLowerCase();
  const fileType = FILE_TYPES.find(({ extensions }) => extensions.includes(extension));
  const tone = fileType?.tone ?? 'neutral';
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].background }]}>
      {fileType ? (
        <Text variant="tab" tone={tone} allowFontScaling={false}>
          {fileType.label}
        </Text>
      ) : (
        <Icon name="document-outline" tone={tone} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
