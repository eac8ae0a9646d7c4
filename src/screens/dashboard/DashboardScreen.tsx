import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { QueryView } from '../../containers/QueryView';
import { TabHeader } from '../../containers/TabHeader';
import { useRefreshControl } from '../../containers/useRefreshControl';
import { useDashboard } from '../../hooks/dashboard';
import { t } from '../../i18n';
import { CountTiles } from './CountTiles';
import { Greeting } from './Greeting';
import { LatestUpdates } from './LatestUpdates';
import { UpcomingEvents } from './UpcomingEvents';

export function DashboardScreen(): ReactElement {
  const query = useDashboard();
  const refreshControl = useRefreshControl(query);
  return (
    <Screen>
      <TabHeader title={t('common.navigation.dashboard')} />
      <QueryView query={query}>
        {(dashboard) => (
          <ScrollBody refreshControl={refreshControl}>
            <Greeting />
            <CountTiles dashboard={dashboard} />
            <UpcomingEvents events={dashboard.upcomingEvents} />
            <LatestUpdates dashboard={dashboard} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
