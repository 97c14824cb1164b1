import { useKeepAwake } from 'expo-keep-awake';
import { formatPercent } from '../../utils/numberText';
import { Column } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { StyledText } from '../ui/StyledText';

export function BackupProgress({ label, progress }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuetext={formatPercent(progress)}
      gap="sm"
    >
      <ProgressBar progress={progress} />
      <StyledText variant="caption" color="secondary">
        {label}: {formatPercent(progress)}
      </StyledText>
    </Column>
  );
}
