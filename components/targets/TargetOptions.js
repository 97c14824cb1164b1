import Archive from 'lucide-react-native/icons/archive';
import { setTargetArchived } from '../../actions/targets';
import { useDependencies } from '../../context/DependenciesContext';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { SaveErrorText } from '../ui/ErrorText';
import { ListGroup } from '../ui/ListGroup';
import { SwitchRow } from '../ui/SwitchRow';

export function TargetOptions({ target }) {
  const dependencies = useDependencies();
  const { runTask, error } = useAsyncTask();
  return (
    <>
      <ListGroup>
        <SwitchRow
          icon={Archive}
          label="Archived"
          description="Hides it from Home. Its streak and records carry on."
          value={target.archived}
          onChange={(archived) =>
            runTask(() => setTargetArchived(dependencies, target.id, archived))
          }
        />
      </ListGroup>
      {error && <SaveErrorText />}
    </>
  );
}
