import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { QueryView } from '../../containers/QueryView';
import { StackHeader } from '../../containers/StackHeader';
import { useOrder } from '../../hooks/orders';
import { t } from '../../i18n';
import type { RootScreenProps } from '../../types/navigation';
import { DocumentForm } from './documentForm/DocumentForm';

export function DocumentFormScreen({ route }: RootScreenProps<'DocumentForm'>): ReactElement {
  const query = useOrder(route.params.orderId);
  return (
    <Screen background="surface">
      <StackHeader
        leftButton="close"
        title={t('shipments.document.title')}
        subtitle={query.data?.number}
      />
      <QueryView query={query} skeleton="rows">
        {(order) => <DocumentForm order={order} />}
      </QueryView>
    </Screen>
  );
}
