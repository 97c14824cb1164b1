import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { usePalette } from '../../context/PaletteContext';
import { RADII, SPACING } from '../../design/metrics';
import { OVERLAY_COLORS } from '../../design/palettes';
import { usePhotoHeight } from '../../hooks/usePhotoHeight';
import { usePhotoSource } from '../../hooks/usePhotoSource';
import { formatDate } from '../../utils/dateText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { RoundButton } from '../ui/RoundButton';
import { Touchable } from '../ui/Touchable';
import { openProgressPhoto, ProgressPhoto, ProgressPhotoLabel } from './ProgressPhoto';

export function ProgressPhotoTile({ photo, isSelected, onToggle }) {
  const palette = usePalette();
  const dateText = formatDate(photo.takenAt, useLocale());
  const minHeight = usePhotoHeight();
  const hasFile = usePhotoSource(photo.photoPath) !== null;
  return (
    <Card isUnpadded style={styles.card}>
      <View>
        <ProgressPhoto photo={photo} style={{ minHeight }} />
        {hasFile && (
          <Touchable
            role="checkbox"
            aria-checked={isSelected}
            aria-label={`Compare photo from ${dateText}`}
            onPress={onToggle}
            style={styles.selectionArea}
          >
            <View
              style={[
                styles.checkbox,
                { backgroundColor: isSelected ? palette.accent : OVERLAY_COLORS.scrim },
              ]}
            >
              {isSelected && <Check size={16} strokeWidth={3} color={palette.background} />}
            </View>
          </Touchable>
        )}
      </View>
      <Row gap="xs" style={styles.footer}>
        <ProgressPhotoLabel photo={photo} />
        <RoundButton
          label={`Edit photo from ${dateText}`}
          icon={Pencil}
          isPlain
          onPress={() => openProgressPhoto(photo)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  selectionArea: { position: 'absolute', inset: 0, alignItems: 'flex-end', padding: SPACING.sm },
  checkbox: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 28,
    height: 28,
    borderWidth: 2,
    borderRadius: RADII.round,
    borderColor: OVERLAY_COLORS.foreground,
  },
  footer: { paddingVertical: SPACING.xs, paddingLeft: SPACING.md },
});
