import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Avatar } from '../../components/Avatar';
import { Group } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useCurrentUser } from '../../hooks/me';
import { t } from '../../i18n';
import type { Meeting } from '../../types/calendar';

/** The other party: the company for a manager, the organizer for a customer. */
export function MeetingContactSection({ meeting }: { meeting: Meeting }): ReactElement {
  const navigation = useNavigation();
  const isManager = useCurrentUser().role === 'manager';
  const { name } = isManager ? meeting.company : meeting.createdBy;
  return (
    <Section title={t(isManager ? 'calendar.meeting.customer' : 'calendar.meeting.organizer')}>
      <Group>
        <ListRow
          left={<Avatar name={name} />}
          title={name}
          control={
            <IconButton
              variant="tinted"
              icon="chatbubble-outline"
              iconSize={20}
              accessibilityLabel={t('calendar.meeting.chat')}
              onPress={() => navigation.navigate('Chat', { companyId: meeting.company.id })}
            />
          }
        />
      </Group>
    </Section>
  );
}
