import { router } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import { exportCsvArchive } from '../../actions/csvExport';
import { useDependencies } from '../../context/DependenciesContext';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { ErrorText, SHARE_ERROR_MESSAGE } from '../ui/ErrorText';
import { GroupHeading } from '../ui/GroupHeading';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { StyledText } from '../ui/StyledText';

export function ExportGroup() {
  const dependencies = useDependencies();
  const { runTask, error } = useAsyncTask();
  return (
    <>
      <GroupHeading>Export</GroupHeading>
      <ListGroup>
        <ListRow
          icon={Share}
          label="Export to CSV"
          description="All your records, in one ZIP"
          onPress={() => runTask(() => exportCsvArchive(dependencies))}
        />
        <ListRow
          icon={FileSpreadsheet}
          label="Export a single CSV"
          onPress={() => router.navigate('/settings/export')}
        />
      </ListGroup>
      {error && <ErrorText message={SHARE_ERROR_MESSAGE} />}
      <StyledText variant="caption" color="muted">
        A CSV is for spreadsheets. It is not a backup: it has no photos and can’t be restored.
      </StyledText>
    </>
  );
}
