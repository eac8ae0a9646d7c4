import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Group } from '../../components/Card';
import { DateBadge } from '../../components/DateBadge';
import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { t } from '../../i18n';
import type { Meeting } from '../../types/calendar';
import { formatMeetingTime, getMeetingDates, isOnlineLocation } from '../../utils/calendarEvents';
import { formatTime, formatWeekdayDate } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { showErrorToast } from '../../utils/toast';
import { formatDuration } from './meetingText';

function DateRow({ date, subtitle }: { date: string; subtitle: string }): ReactElement {
  return (
    <ListRow
      left={<DateBadge date={date} />}
      title={formatWeekdayDate(date, 'long')}
      subtitle={subtitle}
    />
  );
}

function LocationRow({ location }: { location: string }): ReactElement {
  if (!isOnlineLocation(location)) {
    return <ListRow left={<IconBadge icon="location-outline" tone="sky" />} title={location} />;
  }
  return (
    <ListRow
      left={<IconBadge icon="videocam-outline" tone="sky" />}
      title={t('calendar.meeting.openLink')}
      subtitle={location}
      right={<Icon name="open-outline" size={18} color="accent" />}
      onPress={() =>
        void openURL(location).catch(() => showErrorToast(t('calendar.meeting.linkFailed')))
      }
    />
  );
}

export function MeetingDetailsSection({ meeting }: { meeting: Meeting }): ReactElement {
  const { startAt, endAt, location } = meeting;
  const isMultiDay = getMeetingDates(meeting).length > 1;
  return (
    <Section title={t('calendar.meeting.details')}>
      <Group>
        <DateRow
          date={startAt}
          subtitle={
            isMultiDay
              ? t('calendar.meeting.starts', { time: formatTime(startAt) })
              : joinDetails(formatMeetingTime(meeting), formatDuration(meeting))
          }
        />
        {isMultiDay && (
          <DateRow
            date={endAt}
            subtitle={t('calendar.meeting.ends', { time: formatTime(endAt) })}
          />
        )}
        {!!location && <LocationRow location={location} />}
      </Group>
      <Text variant="caption" style={styles.hint}>
        {t('calendar.meeting.timeZoneHint')}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  hint: { paddingTop: spacing.sm },
});
