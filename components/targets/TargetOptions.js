import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Goal from 'lucide-react-native/icons/goal';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { setTargetArchived } from '../../actions/targets';
import { useDependencies } from '../../context/DependenciesContext';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { SaveErrorText } from '../ui/ErrorText';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SwitchRow } from '../ui/SwitchRow';

export function TargetOptions({ target }) {
  const dependencies = useDependencies();
  const { runTask, error } = useAsyncTask();
  return (
    <>
      <ListGroup>
        <ListRow
          icon={Waves}
          label="Craving history"
          onPress={() => router.navigate(`/targets/${target.id}/cravings`)}
        />
        <ListRow
          icon={Goal}
          label={target.goal ? 'Edit savings goal' : 'Set a savings goal'}
          onPress={() => router.navigate(`/targets/${target.id}/goal`)}
        />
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
