import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet } from 'react-native';
import { deleteSlip } from '../../actions/slips';
import { useDependencies } from '../../context/DependenciesContext';
import { usePalette } from '../../context/PaletteContext';
import { RADII, SPACING } from '../../design/metrics';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { Button } from '../ui/Button';
import { SaveErrorText } from '../ui/ErrorText';
import { Row } from '../ui/Layout';
import { StyledText } from '../ui/StyledText';

const MESSAGE = 'Slip logged';

export function UndoSlipNotice({ slipId }) {
  const dependencies = useDependencies();
  const palette = usePalette();
  const { runTask, error } = useAsyncTask();
  useAnnouncement(MESSAGE);
  return (
    <>
      <Row style={[styles.notice, { backgroundColor: palette.tint }]}>
        <StyledText variant="bodyStrong" style={styles.message}>
          {MESSAGE}
        </StyledText>
        <Button
          label="Undo"
          icon={Undo2}
          variant="plain"
          onPress={() => runTask(() => deleteSlip(dependencies, slipId))}
        />
      </Row>
      {error && <SaveErrorText />}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingLeft: SPACING.lg, borderRadius: RADII.button },
  message: { flex: 1 },
});
