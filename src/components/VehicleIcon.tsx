import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors, type ColorName } from '../constants/theme';
import type { TransportMode } from '../types/geo';
import { Icon } from './Icon';

interface VehicleIconProps {
  mode: TransportMode;
  size?: number;
  color?: ColorName;
}

/** Ionicons has no truck, so that one is drawn here in the same outline style. */
export function VehicleIcon({ mode, size = 20, color = 'text' }: VehicleIconProps): ReactElement {
  if (mode === 'ship') return <Icon name="boat-outline" size={size} color={color} />;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <G fill="none" stroke={colors[color]} strokeWidth={1.6} strokeLinejoin="round">
        <Path d="M4.5 17H2V5.5h12V17H9M14 9h4.5l3.5 4v4h-2.5M14 17h1" />
        <Circle cx={6.75} cy={17.25} r={2.25} />
        <Circle cx={17.25} cy={17.25} r={2.25} />
      </G>
    </Svg>
  );
}
