import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '../../components/IconBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useHasLargeText } from '../../components/useHasLargeText';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  type Tone,
} from '../../constants/theme';
import { t } from '../../i18n';
import type { IconName, LabeledAction } from '../../types/ui';

/** From this count on, the hero size no longer fits beside the icon on a 320-point screen. */
const MIN_LONG_COUNT = 1000;

interface CountTileProps extends LabeledAction {
  icon: IconName;
  tone: Tone;
  /** Undefined while it loads. */
  count: number | undefined;
}

export function CountTile({ label, onPress, icon, tone, count }: CountTileProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      feedback="highlight"
      aria-label={
        count === undefined
          ? label
          : t('dashboard.tiles.accessibilityLabel', { label, value: count })
      }
      onPress={() => void onPress()}
      style={[styles.tile, hasLargeText && styles.fullWidth]}
    >
      <View style={styles.summary}>
        <IconBadge icon={icon} tone={tone} size={36} />
        {count === undefined ? (
          <View style={styles.placeholder} />
        ) : (
          <Text
            variant={count < MIN_LONG_COUNT ? 'hero' : 'header'}
            color={count === 0 ? 'textSecondary' : 'text'}
            isTabular
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {count}
          </Text>
        )}
      </View>
      <Text variant="bodyStrong">{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: spacing.sm,
    padding: sizes.rowPadding,
    paddingBottom: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  fullWidth: { flexBasis: '100%' },
  placeholder: { width: 32, height: 24, borderRadius: radii.tag, backgroundColor: colors.border },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
