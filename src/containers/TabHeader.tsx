import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '../components/Avatar';
import { Header, type HeaderProps } from '../components/Header';
import { IconButton } from '../components/IconButton';
import { Touchable } from '../components/Touchable';
import { sizes } from '../constants/theme';
import { useUnreadChatCount } from '../hooks/conversations';
import { useCurrentUser } from '../hooks/me';
import { t } from '../i18n';

function ChatButton(): ReactElement {
  const navigation = useNavigation();
  const count = useUnreadChatCount();
  return (
    <IconButton
      icon="chatbubble-ellipses-outline"
      accessibilityLabel={
        count > 0 ? t('common.navigation.chatUnread', { count }) : t('common.navigation.chat')
      }
      badgeCount={count}
      onPress={() => navigation.navigate('Chat')}
    />
  );
}

/** The header of a tab: Profile on the left and, for a customer, Chat after `right`. */
export function TabHeader({ right, ...headerProps }: Omit<HeaderProps, 'left'>): ReactElement {
  const navigation = useNavigation();
  const user = useCurrentUser();
  return (
    <Header
      {...headerProps}
      left={
        <Touchable
          aria-label={t('common.navigation.profile')}
          onPress={() => navigation.navigate('Profile')}
          style={styles.avatar}
        >
          <Avatar name={user.name} size={32} />
        </Touchable>
      }
      right={
        <>
          {right}
          {user.role === 'customer' && <ChatButton />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
