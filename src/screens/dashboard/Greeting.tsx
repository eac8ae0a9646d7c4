import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { useCurrentUser } from '../../hooks/me';
import { t } from '../../i18n';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function Greeting({ hour }: { hour: number }): ReactElement {
  const { name, company } = useCurrentUser();
  const [firstName] = name.trim().split(/\s+/);
  return (
    <View>
      <Text role="heading" variant="title">
        {t(`dashboard.greeting.${getDayPeriod(hour)}`, { name: firstName })}
      </Text>
      <Text color="textSecondary">{company?.name}</Text>
    </View>
  );
}
