import { useNavigation } from '@react-navigation/native';

import type { TabScreenProps } from '../../types/navigation';

type DashboardNavigation = TabScreenProps<'Dashboard'>['navigation'];

/** Unlike the root type of `useNavigation()`, this one includes the sibling tabs. */
export function useDashboardNavigation(): DashboardNavigation {
  return useNavigation<DashboardNavigation>();
}
