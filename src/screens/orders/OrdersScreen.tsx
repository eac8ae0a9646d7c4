import { useState, type ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../containers/TabHeader';
import { useCurrentUser } from '../../hooks/me';
import { t } from '../../i18n';
import type { TabScreenProps } from '../../types/navigation';
import { OrderList } from './list/OrderList';

export function OrdersScreen({ navigation, route }: TabScreenProps<'Orders'>): ReactElement {
  const isManager = useCurrentUser().role === 'manager';

  // Each link passes a new `params` object. Remounting the list clears the user's other filters,
  // so that it shows the count that the link showed.
  const [link, setLink] = useState({ params: route.params, key: 0 });
  if (link.params !== route.params) setLink({ params: route.params, key: link.key + 1 });

  return (
    <Screen>
      <TabHeader
        title={t('common.navigation.orders')}
        right={
          !isManager && (
            <IconButton
              icon="add"
              color="accent"
              iconSize={28}
              accessibilityLabel={t('orders.list.newOrder')}
              onPress={() => navigation.navigate('OrderForm')}
            />
          )
        }
      />
      <OrderList key={link.key} initialStatus={route.params?.filter} isManager={isManager} />
    </Screen>
  );
}
