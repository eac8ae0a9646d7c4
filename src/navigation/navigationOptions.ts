import { DefaultTheme, type Theme } from '@react-navigation/native';
import type { StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

import { colors } from '../constants/theme';

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.tabBar,
    text: colors.text,
    border: colors.border,
    notification: colors.accent,
  },
};

export function useStackOptions(): StackNavigationOptions {
  return {
    // Each screen renders the app's own header.
    headerShown: false,
    cardStyle: { flex: 1 },
    ...(useReducedMotion() && { animation: 'none' }),
  };
}
