import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Header, type HeaderProps } from '../components/Header';
import { IconButton } from '../components/IconButton';
import { t } from '../i18n';

interface StackHeaderProps extends Omit<HeaderProps, 'left'> {
  /** Forms use `close`. */
  leftButton?: 'back' | 'close';
}

export function StackHeader({
  leftButton = 'back',
  ...headerProps
}: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Header
      {...headerProps}
      left={
        <IconButton
          icon={leftButton === 'back' ? 'chevron-back' : 'close'}
          accessibilityLabel={t(`common.actions.${leftButton}`)}
          onPress={navigation.goBack}
        />
      }
    />
  );
}
