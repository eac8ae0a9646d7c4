import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { colors } from '../constants/theme';
import { ListRow, type ListRowProps } from './ListRow';

interface ToggleRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function ToggleRow({ value, onValueChange, ...rowProps }: ToggleRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      control={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onValueChange}
          trackColor={{ false: colors.borderStrong, true: colors.accent }}
          thumbColor={colors.surface}
          ios_backgroundColor={colors.borderStrong}
        />
      }
    />
  );
}
