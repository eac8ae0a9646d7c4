import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Group } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { QueryBanner } from '../../containers/QueryView';
import { StackHeader } from '../../containers/StackHeader';
import { useRefreshControl } from '../../containers/useRefreshControl';
import { useCurrentUser, useMe } from '../../hooks/me';
import { t } from '../../i18n';
import type { RootScreenProps } from '../../types/navigation';
import { AccountSection } from './AccountSection';
import { CompaniesSection } from './CompaniesSection';
import { formatEmail } from './formatEmail';
import { ManagerSection } from './ManagerSection';
import { NotificationsSection } from './NotificationsSection';

export function ProfileScreen({ navigation }: RootScreenProps<'Profile'>): ReactElement {
  const user = useCurrentUser();
  const meQuery = useMe();
  const refreshControl = useRefreshControl(meQuery);
  const isCustomer = user.role === 'customer';

  const hero = (
    <Panel style={styles.hero}>
      <Avatar name={user.name} size={56} />
      <View style={styles.identity}>
        <Text variant="title">{user.name}</Text>
        <Text variant="caption">{formatEmail(user.email)}</Text>
        <Text variant="captionStrong">{user.company?.name ?? t('profile.manager.title')}</Text>
      </View>
    </Panel>
  );

  return (
    <Screen>
      <StackHeader title={t('profile.title')} />
      <QueryBanner query={meQuery} />
      <ScrollBody hero={hero} refreshControl={refreshControl}>
        {isCustomer && (
          <ManagerSection manager={user.manager} onOpenChat={() => navigation.navigate('Chat')} />
        )}
        <Section title={t('profile.library.title')}>
          <Group>
            {isCustomer && (
              <ListRow
                icon="star-outline"
                title={t('profile.library.bookmarks')}
                onPress={() => navigation.navigate('Bookmarks')}
              />
            )}
            <ListRow
              icon="download-outline"
              title={t('profile.library.downloads')}
              onPress={() => navigation.navigate('Downloads')}
            />
          </Group>
        </Section>
        <NotificationsSection user={user} />
        {!isCustomer && (
          <CompaniesSection
            companies={user.managedCompanies}
            onOpenChat={(companyId) => navigation.navigate('Chat', { companyId })}
          />
        )}
        <AccountSection />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  identity: { flex: 1 },
});
