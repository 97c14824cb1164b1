import { router } from 'expo-router';
import { useLocale } from '../../context/LocaleContext';
import { formatDateTime } from '../../utils/dateText';
import { formatDuration } from '../../utils/durationText';
import { ListRow } from '../ui/ListRow';
import { StyledText } from '../ui/StyledText';

/** `streakStartAt` is the start of the streak that the slip ended. */
export function SlipRow({ slip, streakStartAt }) {
  const locale = useLocale();
  const streakMs = Math.max(0, Date.parse(slip.at) - Date.parse(streakStartAt));
  return (
    <ListRow
      label={formatDateTime(slip.at, locale)}
      description={`After a streak of ${formatDuration(streakMs)}`}
      onPress={() => router.navigate(`/slips/${slip.id}`)}
    >
      {slip.note && <StyledText color="secondary">{slip.note}</StyledText>}
    </ListRow>
  );
}
