import type { ReactElement, ReactNode } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { DateField } from '../../containers/DateField';
import { t } from '../../i18n';
import { moveStart, type MeetingValues, type PeriodValues } from './meetingFormValues';

const DATE_WIDTH = 152;
const TIME_WIDTH = 128;
const PERIOD_FIELD_NAMES = ['startDate', 'startTime', 'endDate', 'endTime'] as const;

/** Side by side, or stacked when the text is too large for one row. */
function DateTimeRow({ date, time }: { date: ReactNode; time: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={[styles.cell, { flexBasis: DATE_WIDTH * fontScale }]}>{date}</View>
      <View style={[styles.cell, { flexBasis: TIME_WIDTH * fontScale }]}>{time}</View>
    </View>
  );
}

export function PeriodFields({ form }: { form: UseFormReturn<MeetingValues> }): ReactElement {
  const { control } = form;
  const { errors } = useFormState({ control });
  const [startDate, startTime, endDate, endTime] = useWatch({ control, name: PERIOD_FIELD_NAMES });
  const period = { startDate, startTime, endDate, endTime };

  function setPeriod(values: PeriodValues): void {
    for (const name of PERIOD_FIELD_NAMES) form.setValue(name, values[name], { shouldDirty: true });
    void form.trigger(PERIOD_FIELD_NAMES);
  }

  function renderField(name: keyof PeriodValues): ReactElement {
    const isStart = name === 'startDate' || name === 'startTime';
    return (
      <DateField
        mode={name === 'startTime' || name === 'endTime' ? 'time' : 'date'}
        label={t(`calendar.form.${name}`)}
        value={period[name]}
        error={errors[name]?.message}
        onChange={(value) =>
          setPeriod(isStart ? moveStart(period, { [name]: value }) : { ...period, [name]: value })
        }
      />
    );
  }

  return (
    <>
      <DateTimeRow date={renderField('startDate')} time={renderField('startTime')} />
      <DateTimeRow date={renderField('endDate')} time={renderField('endTime')} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
});
