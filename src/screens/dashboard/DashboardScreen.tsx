import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { sizes, spacing } from '../../constants/theme';
import { QueryView } from '../../containers/QueryView';
import { TabHeader } from '../../containers/TabHeader';
import { useRefreshControl } from '../../containers/useRefreshControl';
import { useDashboard } from '../../hooks/dashboard';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { t } from '../../i18n';
import { CountTiles } from './CountTiles';
import { Greeting } from './Greeting';
import { LatestUpdates } from './LatestUpdates';
import { UpcomingEvents } from './UpcomingEvents';

export function DashboardScreen(): ReactElement {
  const query = useDashboard();
  const refreshControl = useRefreshControl(query);
  // The rerender also keeps the age of each update true while the tab stays mounted.
  const hour = new Date(useCurrentTime()).getHours();
  return (
    <Screen>
      <TabHeader title={t('common.navigation.dashboard')} />
      {query.isLoading && (
        <View style={styles.placeholder}>
          <Greeting hour={hour} />
          <CountTiles />
        </View>
      )}
      <QueryView query={query} skeleton="rows">
        {(dashboard) => (
          <ScrollBody refreshControl={refreshControl}>
            <Greeting hour={hour} />
            <CountTiles dashboard={dashboard} />
            <UpcomingEvents events={dashboard.upcomingEvents} />
            <LatestUpdates events={dashboard.latestChanges} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  placeholder: { gap: spacing.lg, padding: sizes.gutter, paddingBottom: 0 },
});
