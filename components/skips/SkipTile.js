import { router } from 'expo-router';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { usePalette } from '../../context/PaletteContext';
import { SPACING } from '../../design/metrics';
import { formatDate } from '../../utils/dateText';
import { formatMoney } from '../../utils/numberText';
import { StoredPhoto } from '../photos/StoredPhoto';
import { Card } from '../ui/Card';
import { StyledText } from '../ui/StyledText';
import { Touchable } from '../ui/Touchable';

export function SkipTile({ skip, currency }) {
  const palette = usePalette();
  const locale = useLocale();
  return (
    <Touchable onPress={() => router.navigate(`/skips/${skip.id}`)}>
      <Card isUnpadded>
        {skip.photoPath ? (
          <StoredPhoto photoPath={skip.photoPath} label="Skipped treat" style={styles.photo} />
        ) : (
          <View style={[styles.photo, styles.icon, { backgroundColor: palette.tint }]}>
            <PiggyBank size={32} color={palette.accent} />
          </View>
        )}
        <View style={styles.text}>
          <StyledText variant="heading">+{formatMoney(skip.amount, currency, locale)}</StyledText>
          <StyledText variant="caption" color="muted">
            {formatDate(skip.at, locale)}
          </StyledText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: { minWidth: 132, minHeight: 116 },
  icon: { alignItems: 'center', justifyContent: 'center' },
  text: { padding: SPACING.md },
});
