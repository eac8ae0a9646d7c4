import type { ReactElement } from 'react';

import { Group } from '../../components/Card';
import { ContactRow } from '../../components/ContactRow';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { t } from '../../i18n';
import type { Me } from '../../types/api';

interface CompaniesSectionProps {
  companies: Me['managedCompanies'];
  onOpenChat: (companyId: string) => void;
}

export function CompaniesSection({ companies, onOpenChat }: CompaniesSectionProps): ReactElement {
  return (
    <Section title={t('profile.companies.title')}>
      <Group>
        {companies.map(({ id, name }) => (
          <ContactRow key={id} name={name} onOpenChat={() => onOpenChat(id)} />
        ))}
        {companies.length === 0 && (
          <ListRow
            left={<IconBadge icon="business-outline" tone="neutral" />}
            title={t('profile.companies.none')}
            subtitle={t('profile.companies.noneHint')}
          />
        )}
      </Group>
    </Section>
  );
}
