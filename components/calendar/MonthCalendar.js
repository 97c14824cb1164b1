import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { createMonthCalendar } from '../../domain/calendar';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatDate, listWeekdayInitials } from '../../utils/dateText';
import { formatCount } from '../../utils/numberText';
import { Card } from '../ui/Card';
import { PageSelector } from '../ui/PageSelector';
import { StyledText } from '../ui/StyledText';
import { CALENDAR_CELL_STYLE, CalendarDay } from './CalendarDay';

function describeSlipDays(days) {
  const slipDays = days
    .filter(({ status }) => status === 'slip')
    .map(({ dayOfMonth }) => dayOfMonth);
  return `Calendar. Days with a slip: ${slipDays.join(', ') || 'none'}`;
}

export function MonthCalendar({ target, targetSlips }) {
  const locale = useLocale();
  const nowMs = useCurrentTime();
  const [monthOffset, setMonthOffset] = useState(0);
  const calendar = createMonthCalendar({
    target,
    targetSlips,
    monthOffset,
    firstWeekday: locale.firstWeekday,
    nowMs,
  });
  return (
    <Card>
      <PageSelector
        title={formatDate(calendar.days[0].date, locale, {
          year: 'numeric',
          month: 'long',
          calendar: 'gregory',
        })}
        subtitle={`${calendar.cleanDayCount} of ${formatCount(calendar.trackedDayCount, 'day')} without a slip`}
        pageName="month"
        pageIndex={monthOffset}
        hasEarlierPage={calendar.hasEarlierMonth}
        onChange={setMonthOffset}
      />
      <View accessible role="img" aria-label={describeSlipDays(calendar.days)} style={styles.grid}>
        {listWeekdayInitials(locale).map((initial, index) => (
          <StyledText
            key={index}
            variant="caption"
            color="muted"
            isCentered
            style={CALENDAR_CELL_STYLE}
          >
            {initial}
          </StyledText>
        ))}
        {Array.from({ length: calendar.leadingBlankCount }, (_, index) => (
          <View key={index} style={CALENDAR_CELL_STYLE} />
        ))}
        {calendar.days.map(({ date, dayOfMonth, status }) => (
          <CalendarDay key={date} dayOfMonth={dayOfMonth} status={status} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 4, marginHorizontal: -2 },
});
