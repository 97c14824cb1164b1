import { KeyboardAvoidingView, StyleSheet, useWindowDimensions } from 'react-native';
import { SafeAreaProvider, useSafeAreaFrame } from 'react-native-safe-area-context';
import { Screen } from './Screen';

function KeyboardSafeArea({ children }) {
  // An iOS sheet starts below the top of the window, which KeyboardAvoidingView does not measure.
  const sheetOffset = useWindowDimensions().height - useSafeAreaFrame().height;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={Math.max(0, sheetOffset)}
      style={styles.area}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** A Screen that measures its own insets, as a modal must, and stays clear of the keyboard. */
export function ModalScreen({ isTinted, children }) {
  return (
    <SafeAreaProvider>
      <Screen isTinted={isTinted}>
        <KeyboardSafeArea>{children}</KeyboardSafeArea>
      </Screen>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
