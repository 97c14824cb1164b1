import { router } from 'expo-router';
import { useLocale } from '../../context/LocaleContext';
import { formatDate } from '../../utils/dateText';
import { StoredPhoto } from '../photos/StoredPhoto';
import { Column } from '../ui/Layout';
import { StyledText } from '../ui/StyledText';

export function openProgressPhoto(photo) {
  router.navigate(`/progress/${photo.id}`);
}

export function ProgressPhoto({ photo, contentFit, style }) {
  const locale = useLocale();
  return (
    <StoredPhoto
      photoPath={photo.photoPath}
      label={`Photo from ${formatDate(photo.takenAt, locale)}`}
      contentFit={contentFit}
      onReplace={() => openProgressPhoto(photo)}
      style={style}
    />
  );
}

export function ProgressPhotoLabel({ photo, textAlign }) {
  const locale = useLocale();
  return (
    <Column isFlexible>
      <StyledText variant="captionStrong" style={{ textAlign }}>
        {formatDate(photo.takenAt, locale)}
      </StyledText>
      {photo.label && (
        <StyledText variant="caption" color="muted" style={{ textAlign }}>
          {photo.label}
        </StyledText>
      )}
    </Column>
  );
}
