import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { exportCsvTable } from '../../../actions/csvExport';
import { NavigationBar } from '../../../components/navigation/NavigationBar';
import { ErrorText, SHARE_ERROR_MESSAGE } from '../../../components/ui/ErrorText';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { Screen, ScreenBody, ScreenFooter } from '../../../components/ui/Screen';
import { useDependencies } from '../../../context/DependenciesContext';
import { useAsyncTask } from '../../../hooks/useAsyncTask';
import { CSV_TABLES } from '../../../storage/csvTables';

export default function ExportTableRoute() {
  const dependencies = useDependencies();
  const { runTask, error } = useAsyncTask();
  return (
    <Screen>
      <NavigationBar title="Export a single CSV" />
      <ScreenBody>
        <ListGroup>
          {CSV_TABLES.map((table) => (
            <ListRow
              key={table.name}
              icon={FileSpreadsheet}
              label={table.title}
              onPress={() => runTask(() => exportCsvTable(dependencies, table))}
            />
          ))}
        </ListGroup>
      </ScreenBody>
      {error && (
        <ScreenFooter>
          <ErrorText message={SHARE_ERROR_MESSAGE} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
