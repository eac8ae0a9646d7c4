import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { HeroTitle } from '../../components/HeroTitle';
import { Panel } from '../../components/Panel';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import type { Meeting } from '../../types/calendar';
import { formatUpcomingStart } from './meetingText';

const TONE_BY_STATE = {
  upcoming: 'blue',
  ongoing: 'green',
  ended: 'neutral',
  cancelled: 'red',
} as const;

function getMeetingState({ cancelledAt, startAt, endAt }: Meeting): keyof typeof TONE_BY_STATE {
  if (cancelledAt) return 'cancelled';
  if (dayjs().isBefore(startAt)) return 'upcoming';
  return dayjs().isBefore(endAt) ? 'ongoing' : 'ended';
}

export function MeetingHero({ meeting }: { meeting: Meeting }): ReactElement {
  const { title, cancelledAt } = meeting;
  const state = getMeetingState(meeting);
  return (
    <Panel>
      <Pill label={t(`calendar.meeting.states.${state}`)} tone={TONE_BY_STATE[state]} />
      <HeroTitle
        color={cancelledAt ? 'textSecondary' : 'text'}
        style={!!cancelledAt && styles.cancelled}
      >
        {title}
      </HeroTitle>
      {state === 'upcoming' && (
        <Text color="textSecondary">{formatUpcomingStart(meeting.startAt)}</Text>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  cancelled: { textDecorationLine: 'line-through' },
});
