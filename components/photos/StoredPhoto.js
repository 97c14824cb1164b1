import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { SPACING } from '../../design/metrics';
import { OVERLAY_COLORS } from '../../design/palettes';
import { usePhotoSource } from '../../hooks/usePhotoSource';
import { StyledText } from '../ui/StyledText';
import { Touchable } from '../ui/Touchable';

function MissingPhoto({ onReplace }) {
  const palette = usePalette();
  const Container = onReplace ? Touchable : View;
  return (
    <Container onPress={onReplace} style={styles.placeholder}>
      <ImageOff size={24} color={palette.muted} />
      <StyledText variant="caption" color="muted" isCentered>
        Photo missing
      </StyledText>
      <StyledText variant="bodyStrong" color="accent">
        Replace
      </StyledText>
    </Container>
  );
}

/** With contentFit "adaptive", a landscape photo fills the box and a portrait one stays whole. */
function PhotoImage({ imageProps, label, contentFit }) {
  const [isPortrait, setIsPortrait] = useState(false);
  const hasBackdrop = contentFit === 'adaptive' && isPortrait;
  return (
    <>
      {hasBackdrop && <Image {...imageProps} alt="" blurRadius={30} style={styles.image} />}
      <Image
        {...imageProps}
        accessible
        accessibilityLabel={label}
        contentFit={hasBackdrop || contentFit === 'contain' ? 'contain' : 'cover'}
        onLoad={({ source }) => setIsPortrait(source.height > source.width)}
        style={styles.image}
      />
    </>
  );
}

function PhotoCaption({ caption }) {
  const { transparent, scrim, foreground } = OVERLAY_COLORS;
  return (
    <View>
      <LinearGradient colors={[transparent, scrim]} style={styles.captionFade} />
      <StyledText
        variant="heading"
        style={[styles.caption, { color: foreground, backgroundColor: scrim }]}
      >
        {caption}
      </StyledText>
    </View>
  );
}

/**
 * Fills the box that `style` gives it with the photo, or with a placeholder that calls `onReplace`.
 * Omit `onReplace` inside a control that already opens the photo's form.
 */
export function StoredPhoto({ photoPath, label, caption, contentFit = 'cover', onReplace, style }) {
  const palette = usePalette();
  const imageProps = usePhotoSource(photoPath);
  return (
    <View style={[styles.frame, { backgroundColor: palette.inset }, style]}>
      {imageProps ? (
        <PhotoImage imageProps={imageProps} label={label} contentFit={contentFit} />
      ) : (
        <MissingPhoto onReplace={onReplace} />
      )}
      {Boolean(caption) && <PhotoCaption caption={caption} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'flex-end', overflow: 'hidden' },
  image: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  placeholder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
  },
  captionFade: { height: 40 },
  caption: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
