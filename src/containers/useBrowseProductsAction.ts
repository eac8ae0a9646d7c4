import { StackActions, useNavigation } from '@react-navigation/native';

import { useCurrentUser } from '../hooks/me';
import { t } from '../i18n';
import type { LabeledAction } from '../types/ui';

/** Opens the Products tab from a stack screen. Undefined for a manager, who has no such tab. */
export function useBrowseProductsAction(): LabeledAction | undefined {
  const navigation = useNavigation();
  if (useCurrentUser().role !== 'customer') return undefined;
  return {
    label: t('products.browse'),
    onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Products' })),
  };
}
