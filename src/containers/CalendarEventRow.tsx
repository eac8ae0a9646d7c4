import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DateBadge } from '../components/DateBadge';
import { IconBadge } from '../components/IconBadge';
import { ListRow } from '../components/ListRow';
import { Text } from '../components/Text';
import type { Tone } from '../constants/theme';
import { useCurrentUser } from '../hooks/me';
import { t } from '../i18n';
import type { CalendarEvent, DeliveryEvent, Meeting } from '../types/calendar';
import type { IconName } from '../types/ui';
import { formatMeetingTime, isOnlineLocation } from '../utils/calendarEvents';
import { joinDetails } from '../utils/format';
import { formatProductSummary, isShipmentDelayed } from '../utils/orders';

interface EventDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  summary: string;
  location: string;
  companyName: string;
}

const DELIVERY_APPEARANCES = {
  expected: { icon: 'cube-outline', tone: 'blue' },
  delayed: { icon: 'time-outline', tone: 'orange' },
  delivered: { icon: 'checkmark', tone: 'green' },
} as const;

function getDeliveryState({ date, deliveredAt }: DeliveryEvent): keyof typeof DELIVERY_APPEARANCES {
  if (deliveredAt) return 'delivered';
  return isShipmentDelayed({ eta: date, deliveredAt }) ? 'delayed' : 'expected';
}

function describeDelivery(delivery: DeliveryEvent): EventDescription {
  const state = getDeliveryState(delivery);
  return {
    ...DELIVERY_APPEARANCES[state],
    title: t(`calendar.delivery.${state}`, { number: delivery.orderNumber }),
    summary: formatProductSummary(delivery),
    location: delivery.destination,
    companyName: delivery.companyName,
  };
}

function describeMeeting(meeting: Meeting): EventDescription {
  return {
    icon: 'people-outline',
    tone: 'orange',
    title: meeting.title,
    summary: formatMeetingTime(meeting),
    location: isOnlineLocation(meeting.location) ? t('calendar.meeting.online') : meeting.location,
    companyName: meeting.company.name,
  };
}

interface CalendarEventRowProps {
  event: CalendarEvent;
  /** For a list that mixes days: replaces the icon, and the subtitle then names the event's type. */
  date?: string;
}

/** Opens the meeting, or the order of a delivery. A manager also sees the company. */
export function CalendarEventRow({ event, date }: CalendarEventRowProps): ReactElement {
  const navigation = useNavigation();
  const isManager = useCurrentUser().role === 'manager';
  const { icon, tone, title, summary, location, companyName } =
    event.type === 'meeting' ? describeMeeting(event) : describeDelivery(event);
  const subtitle = date
    ? joinDetails(t(`calendar.types.${event.type}`), summary)
    : joinDetails(summary, location);

  function openEvent(): void {
    if (event.type === 'meeting') navigation.navigate('MeetingDetail', { meetingId: event.id });
    else navigation.navigate('OrderDetail', { orderId: event.orderId });
  }

  return (
    <ListRow
      left={date ? <DateBadge date={date} /> : <IconBadge icon={icon} tone={tone} />}
      title={title}
      onPress={openEvent}
    >
      {isManager && <Text variant="captionStrong">{companyName}</Text>}
      <Text variant="caption" numberOfLines={2}>
        {subtitle}
      </Text>
    </ListRow>
  );
}
