import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../design/metrics';
import { OVERLAY_COLORS } from '../../design/palettes';
import { Card } from './Card';
import { StyledText } from './StyledText';

/** A centered card over a dimmed screen, open for as long as it is rendered. */
export function Dialog({ title, message, onClose, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ marginTop: insets.top, marginBottom: insets.bottom }}
          contentContainerStyle={styles.content}
        >
          <Card style={styles.card}>
            <StyledText role="heading" variant="subheading">
              {title}
            </StyledText>
            {message && <StyledText color="secondary">{message}</StyledText>}
            {children}
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: OVERLAY_COLORS.scrim },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  card: { width: '100%', maxWidth: 420, padding: SPACING.xxl },
});
