import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { colors, radii, spacing } from '../../constants/theme';
import { t } from '../../i18n';
import { Bubble } from './Bubble';

const DOT_DELAYS_MS = [0, 200, 400];

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { '50%': { opacity: 0.35 } },
  animationDuration: 1200,
  animationIterationCount: 'infinite',
};

export function TypingBubble({ name }: { name: string }): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Bubble
      accessible
      role="img"
      aria-label={t('messaging.typing', { name })}
      style={styles.bubble}
    >
      <View style={styles.dots}>
        {DOT_DELAYS_MS.map((animationDelay) => (
          <Animated.View
            key={animationDelay}
            style={[styles.dot, !isMotionReduced && { ...PULSE_ANIMATION, animationDelay }]}
          />
        ))}
      </View>
    </Bubble>
  );
}

const styles = StyleSheet.create({
  bubble: { alignSelf: 'flex-start', marginTop: spacing.sm },
  dots: { height: 20, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.controlBorder },
});
