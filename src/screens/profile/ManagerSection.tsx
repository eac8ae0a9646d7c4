import type { ReactElement } from 'react';

import { Group } from '../../components/Card';
import { ContactRow } from '../../components/ContactRow';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { t } from '../../i18n';
import type { Me } from '../../types/api';
import { formatEmail } from './formatEmail';

interface ManagerSectionProps {
  manager: Me['manager'];
  onOpenChat: () => void;
}

export function ManagerSection({ manager, onOpenChat }: ManagerSectionProps): ReactElement {
  return (
    <Section title={t('profile.manager.title')}>
      <Group>
        {manager ? (
          <ContactRow
            name={manager.name}
            subtitle={formatEmail(manager.email)}
            onOpenChat={onOpenChat}
          />
        ) : (
          <ListRow
            left={<IconBadge icon="person-outline" tone="neutral" />}
            title={t('profile.manager.none')}
            subtitle={t('profile.manager.noneHint')}
          />
        )}
      </Group>
    </Section>
  );
}
