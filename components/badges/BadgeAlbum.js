import { StyleSheet, View } from 'react-native';
import { MILESTONE_DAYS } from '../../constants/milestones';
import { useLocale } from '../../context/LocaleContext';
import { usePalette } from '../../context/PaletteContext';
import { RADII, SPACING } from '../../design/metrics';
import { findBadge } from '../../domain/badges';
import { formatDate } from '../../utils/dateText';
import { formatMilestone } from '../../utils/durationText';
import { Row } from '../ui/Layout';
import { StyledText } from '../ui/StyledText';
import { BadgeArt } from './BadgeArt';

function AlbumEntry({ milestoneDays, badge }) {
  const palette = usePalette();
  const locale = useLocale();
  const title = formatMilestone(milestoneDays);
  const earnedDate = badge && formatDate(badge.earnedAt, locale);
  return (
    <View
      accessible
      role="group"
      aria-label={`${title} badge: ${badge ? `earned ${earnedDate}` : 'locked'}`}
      style={[styles.entry, { backgroundColor: palette.card }]}
    >
      <BadgeArt milestoneDays={milestoneDays} isEarned={Boolean(badge)} size={76} />
      <StyledText variant="captionStrong">{title}</StyledText>
      <StyledText variant="caption" color="muted" isCentered>
        {earnedDate ?? 'Locked'}
      </StyledText>
    </View>
  );
}

export function BadgeAlbum({ targetId, badges }) {
  return (
    <Row isWrapping style={styles.album}>
      {MILESTONE_DAYS.map((milestoneDays) => (
        <AlbumEntry
          key={milestoneDays}
          milestoneDays={milestoneDays}
          badge={findBadge(badges, { targetId, milestoneDays })}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  album: { alignItems: 'stretch' },
  entry: {
    flexGrow: 1,
    flexBasis: '28%',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
  },
});
