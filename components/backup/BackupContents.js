import { formatCount } from '../../utils/numberText';
import { Column } from '../ui/Layout';
import { StyledText } from '../ui/StyledText';

export function BackupContents({ collections, photoCount }) {
  const countTexts = [
    formatCount(collections.targets.length, 'target'),
    formatCount(collections.slips.length, 'slip'),
    formatCount(collections.cravings.length, 'craving'),
    formatCount(collections.skips.length, 'skipped treat'),
    formatCount(collections.badges.length, 'badge'),
    formatCount(photoCount, 'photo'),
  ];
  return (
    <Column>
      {countTexts.map((text) => (
        <StyledText key={text} variant="bodyStrong">
          {text}
        </StyledText>
      ))}
    </Column>
  );
}
