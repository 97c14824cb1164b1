import { formatPercent } from '../../utils/numberText';
import { KeepAwake } from '../ui/KeepAwake';
import { Column } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { StyledText } from '../ui/StyledText';

export function BackupProgress({ label, progress }) {
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuetext={formatPercent(progress)}
      gap="sm"
    >
      <KeepAwake />
      <ProgressBar progress={progress} />
      <StyledText variant="caption" color="secondary">
        {label}: {formatPercent(progress)}
      </StyledText>
    </Column>
  );
}
