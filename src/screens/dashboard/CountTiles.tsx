import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import type { Dashboard } from '../../services/api/dashboard';
import { CountTile } from './CountTile';
import { useDashboardNavigation } from './useDashboardNavigation';

/** Each tile opens its list with the filter that gives the same count. */
export function CountTiles({ dashboard }: { dashboard?: Dashboard }): ReactElement {
  const navigation = useDashboardNavigation();
  return (
    <View style={styles.grid}>
      <CountTile
        icon="cube-outline"
        tone="blue"
        label={t('dashboard.tiles.openOrders')}
        count={dashboard?.openOrderCount}
        onPress={() => navigation.navigate('Orders', { filter: 'open' })}
      />
      <CountTile
        icon="navigate-outline"
        tone="sky"
        label={t('dashboard.tiles.inTransit')}
        count={dashboard?.inTransitCount}
        onPress={() => navigation.navigate('Orders', { filter: 'in_transit' })}
      />
      <CountTile
        icon="help-circle-outline"
        tone="orange"
        label={t('dashboard.tiles.openInquiries')}
        count={dashboard?.openInquiryCount}
        onPress={() => navigation.navigate('Inquiries', { filter: 'open' })}
      />
      <CountTile
        icon="chatbubbles-outline"
        tone="purple"
        label={t('dashboard.tiles.unreadChats')}
        count={dashboard?.unreadChatCount}
        onPress={() => navigation.navigate('Chat')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});
