import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useLocale } from '../../context/LocaleContext';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatDate } from '../../utils/dateText';
import { getLocalDate } from '../../utils/timestamps';
import { RoundButton } from '../ui/RoundButton';
import { TabHeader } from '../ui/TabHeader';

const DATE_OPTIONS = { weekday: 'long', month: 'long', day: 'numeric' };

export function HomeTitle() {
  const locale = useLocale();
  const today = getLocalDate(useCurrentTime());
  return (
    <TabHeader title="Sugartide" subtitle={formatDate(today, locale, DATE_OPTIONS)}>
      <RoundButton label="Add target" icon={Plus} onPress={() => router.navigate('/targets/new')} />
      <RoundButton label="Settings" icon={Settings} onPress={() => router.navigate('/settings')} />
    </TabHeader>
  );
}
