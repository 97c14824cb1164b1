import { router } from 'expo-router';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Timer from 'lucide-react-native/icons/timer';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { FEELING_LABELS, OUTCOME_LABELS } from '../../constants/cravings';
import { useLocale } from '../../context/LocaleContext';
import { formatDateTime } from '../../utils/dateText';
import { ListRow } from '../ui/ListRow';
import { StyledText } from '../ui/StyledText';

const OUTCOME_ICONS = { riddenOut: Waves, slipped: Sunrise, abandoned: Timer };

function describeCraving({ outcome, place, feelings, intensity }) {
  return [
    OUTCOME_LABELS[outcome],
    place,
    ...feelings.map((feeling) => FEELING_LABELS[feeling]),
    intensity && `Intensity ${intensity}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function CravingRow({ craving }) {
  const locale = useLocale();
  return (
    <ListRow
      icon={OUTCOME_ICONS[craving.outcome]}
      label={formatDateTime(craving.startedAt, locale)}
      description={describeCraving(craving)}
      onPress={() => router.navigate(`/cravings/${craving.id}`)}
    >
      {craving.note && <StyledText color="secondary">{craving.note}</StyledText>}
    </ListRow>
  );
}
