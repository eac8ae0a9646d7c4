import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { colors } from '../constants/theme';

export function Logo({ size = 72 }: { size?: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 72 72">
      <Rect width={72} height={72} rx={18} fill={colors.accent} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M19 42V20l17 17 17-17v22" stroke={colors.onAccent} strokeWidth={5} />
        <Path d="M16 54q5-4 10 0t10 0 10 0 10 0" stroke={colors.accentLight} strokeWidth={3.5} />
      </G>
    </Svg>
  );
}
