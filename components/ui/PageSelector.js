import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Column, Row } from './Layout';
import { RoundButton } from './RoundButton';
import { StyledText } from './StyledText';

/** A card's heading with buttons that page through time. `pageIndex` 0 is the present. */
export function PageSelector({ title, subtitle, pageName, pageIndex, hasEarlierPage, onChange }) {
  return (
    <Row gap="xs">
      <Column isFlexible>
        <StyledText role="heading" variant="heading">
          {title}
        </StyledText>
        <StyledText variant="caption" color="muted">
          {subtitle}
        </StyledText>
      </Column>
      <RoundButton
        label={`Previous ${pageName}`}
        icon={ChevronLeft}
        isPlain
        isDisabled={!hasEarlierPage}
        onPress={() => onChange(pageIndex + 1)}
      />
      <RoundButton
        label={`Next ${pageName}`}
        icon={ChevronRight}
        isPlain
        isDisabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
    </Row>
  );
}
