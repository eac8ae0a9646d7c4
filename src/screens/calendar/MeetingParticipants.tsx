import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Group } from '../../components/Card';
import { ContactRow } from '../../components/ContactRow';
import { Section } from '../../components/Section';
import { useCurrentUser } from '../../hooks/me';
import { t } from '../../i18n';
import type { Meeting } from '../../types/calendar';

export function MeetingParticipants({ meeting }: { meeting: Meeting }): ReactElement {
  const { company, createdBy } = meeting;
  const navigation = useNavigation();
  const user = useCurrentUser();
  // After a reassignment, a customer's chat no longer reaches the organizer.
  const canChatWithOrganizer = user.manager?.id === createdBy.id;
  const openChat = (): void => navigation.navigate('Chat', { companyId: company.id });

  return (
    <Section title={t('calendar.meeting.participants')}>
      <Group>
        <ContactRow
          name={createdBy.name}
          subtitle={t('calendar.meeting.organizer')}
          onOpenChat={canChatWithOrganizer ? openChat : undefined}
        />
        <ContactRow
          name={company.name}
          subtitle={t('calendar.meeting.invited')}
          onOpenChat={user.role === 'manager' ? openChat : undefined}
        />
      </Group>
    </Section>
  );
}
