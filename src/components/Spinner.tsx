import type { ReactElement } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors } from '../constants/theme';
import { t } from '../i18n';

/** The label is on a View because ActivityIndicator ignores `aria-label` on iOS and Android. */
export function Spinner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={style}>
      <ActivityIndicator aria-hidden color={colors.accent} />
    </View>
  );
}
