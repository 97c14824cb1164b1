import { useState } from 'react';
import { useStoredValue } from '../../context/DependenciesContext';
import { useLocale } from '../../context/LocaleContext';
import { filterByTarget } from '../../domain/records';
import {
  hasRecordsBefore,
  listWeekBoundaries,
  summarizeWeeks,
  WEEKS_PER_PAGE,
} from '../../domain/weeklyTrend';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatDate } from '../../utils/dateText';
import { Card } from '../ui/Card';
import { PageSelector } from '../ui/PageSelector';
import { WeekChart } from './WeekChart';

function useTargetRecords(collectionName, targetId) {
  const records = useStoredValue(collectionName);
  return targetId === null ? records : filterByTarget(records, targetId);
}

/** A null `targetId` covers every target. */
export function WeeklyTrendCard({ targetId }) {
  const locale = useLocale();
  const cravings = useTargetRecords('cravings', targetId);
  const slips = useTargetRecords('slips', targetId);
  const [pageIndex, setPageIndex] = useState(0);
  const weekBoundaries = listWeekBoundaries(pageIndex, locale.firstWeekday, useCurrentTime());

  if (cravings.length === 0 && slips.length === 0) {
    return null;
  }
  return (
    <Card>
      <PageSelector
        title="Is it getting easier?"
        subtitle={`${WEEKS_PER_PAGE} weeks from ${formatDate(weekBoundaries[0], locale)}`}
        pageName="weeks"
        pageIndex={pageIndex}
        hasEarlierPage={hasRecordsBefore(cravings, slips, weekBoundaries[0])}
        onChange={setPageIndex}
      />
      <WeekChart weeks={summarizeWeeks(cravings, slips, weekBoundaries)} />
    </Card>
  );
}
