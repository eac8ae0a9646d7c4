import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CardList } from '../../components/CardList';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { COMPACT_MAX_FONT_SCALE, sizes, spacing } from '../../constants/theme';
import { QueryView } from '../../containers/QueryView';
import { StackHeader } from '../../containers/StackHeader';
import { TabHeader } from '../../containers/TabHeader';
import { useRefreshControl } from '../../containers/useRefreshControl';
import { useCalendarMonth } from '../../hooks/calendar';
import { useCurrentUser } from '../../hooks/me';
import { t } from '../../i18n';
import { groupEventsByDate } from '../../utils/calendarEvents';
import { toCalendarDate } from '../../utils/dates';
import { buildDaySection } from './daySection';
import { MonthPanel } from './MonthPanel';
import { getMonthStart } from './months';

/** A stack screen for customers and a tab for managers. */
export function CalendarScreen(): ReactElement {
  const navigation = useNavigation();
  const isManager = useCurrentUser().role === 'manager';
  const [selectedDate, setSelectedDate] = useState(() => toCalendarDate(new Date()));
  const query = useCalendarMonth(getMonthStart(selectedDate));
  const refreshControl = useRefreshControl(query);
  const eventsByDate = useMemo(() => groupEventsByDate(query.data ?? []), [query.data]);

  const RoleHeader = isManager ? TabHeader : StackHeader;
  const selection = { eventsByDate, selectedDate, onSelectDate: setSelectedDate };
  return (
    <Screen>
      <RoleHeader
        title={t('common.navigation.calendar')}
        right={
          <>
            <Touchable
              onPress={() => setSelectedDate(toCalendarDate(new Date()))}
              style={styles.today}
            >
              <Text
                variant="bodyStrong"
                color="accent"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {t('common.dates.today')}
              </Text>
            </Touchable>
            {isManager && (
              <IconButton
                icon="add"
                color="accent"
                iconSize={28}
                accessibilityLabel={t('calendar.newMeeting')}
                onPress={() => navigation.navigate('MeetingForm', { date: selectedDate })}
              />
            )}
          </>
        }
      />
      <CardList
        header={
          <>
            <MonthPanel {...selection} />
            {/* The states are below the grid, so that a banner or an error never moves the days. */}
            <QueryView query={query} skeleton="rows">
              {() => null}
            </QueryView>
          </>
        }
        sections={query.data ? [buildDaySection(selection)] : []}
        refreshControl={refreshControl}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  today: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.xs },
});
