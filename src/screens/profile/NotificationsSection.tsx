import type { ReactElement } from 'react';

import { Group } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { ToggleRow } from '../../components/ToggleRow';
import { useUpdateMe } from '../../hooks/me';
import { useNotificationPermission } from '../../hooks/notificationPermission';
import { t } from '../../i18n';
import type { Me } from '../../types/api';
import type { IconName } from '../../types/ui';

interface PreferenceRowProps {
  user: Me;
  field: 'notifyOrders' | 'notifyInquiries';
  icon: IconName;
  title: string;
}

/** Shows the new value while it is being saved, and the stored one again after a failure. */
function PreferenceRow({ user, field, ...rowProps }: PreferenceRowProps): ReactElement {
  const update = useUpdateMe();
  const pendingValue = update.isPending ? update.variables?.[field] : undefined;
  return (
    <ToggleRow
      {...rowProps}
      value={pendingValue ?? user[field]}
      onValueChange={(value) => update.submit({ [field]: value })}
    />
  );
}

export function NotificationsSection({ user }: { user: Me }): ReactElement {
  const { permission, openSettings } = useNotificationPermission();
  const isManager = user.role === 'manager';

  return (
    <Section title={t('profile.notifications.title')}>
      <Group>
        {permission === 'denied' && (
          <ListRow
            left={<IconBadge icon="notifications-off-outline" tone="orange" />}
            title={t('profile.notifications.deniedTitle')}
            subtitle={t('profile.notifications.deniedHint')}
            hasChevron={false}
            onPress={openSettings}
          >
            <Text variant="bodyStrong" color="accent">
              {t('profile.notifications.openSettings')}
            </Text>
          </ListRow>
        )}
        <PreferenceRow
          user={user}
          field="notifyOrders"
          icon="cube-outline"
          title={t(`profile.notifications.${isManager ? 'managerOrders' : 'orders'}`)}
        />
        <PreferenceRow
          user={user}
          field="notifyInquiries"
          icon="chatbubbles-outline"
          title={t(`profile.notifications.${isManager ? 'managerInquiries' : 'inquiries'}`)}
        />
      </Group>
    </Section>
  );
}
