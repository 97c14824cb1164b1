import { HOUR_MS } from '../../constants/time';
import { useLocale } from '../../context/LocaleContext';
import { formatDateTime } from '../../utils/dateText';
import { CravingPrompt } from './CravingPrompt';

/** Names the craving's time when the user returns to it much later. */
export function CravingQuestion({ startedAt, nowMs }) {
  const locale = useLocale();
  const isRecent = nowMs - Date.parse(startedAt) < HOUR_MS;
  return (
    <CravingPrompt
      title="Did the urge pass?"
      message={
        isRecent
          ? 'There’s no wrong answer.'
          : `This craving is from ${formatDateTime(startedAt, locale)}.`
      }
    />
  );
}
