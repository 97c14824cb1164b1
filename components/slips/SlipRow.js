import { useLocale } from '../../context/LocaleContext';
import { formatDateTime } from '../../utils/dateText';
import { Card } from '../ui/Card';
import { StyledText } from '../ui/StyledText';

export function SlipRow({ slip }) {
  const locale = useLocale();
  return (
    <Card title={formatDateTime(slip.at, locale)}>
      {slip.note && <StyledText color="secondary">{slip.note}</StyledText>}
    </Card>
  );
}
