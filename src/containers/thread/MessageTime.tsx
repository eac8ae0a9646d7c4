import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/Text';
import { fonts, type ColorName } from '../../constants/theme';

interface MessageTimeProps {
  time: string;
  color?: ColorName;
}

export function MessageTime({ time, color = 'textSecondary' }: MessageTimeProps): ReactElement {
  return (
    <Text variant="tag" color={color} align="right" isTabular style={styles.time}>
      {time}
    </Text>
  );
}

const styles = StyleSheet.create({
  time: { fontFamily: fonts.regular, fontSize: 11 },
});
