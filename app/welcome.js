import { router } from 'expo-router';
import { acceptDisclaimer } from '../actions/settings';
import { DisclaimerCard } from '../components/about/DisclaimerCard';
import { Introduction } from '../components/about/Introduction';
import { RestoreButton } from '../components/backup/RestoreButton';
import { Button } from '../components/ui/Button';
import { SaveErrorText } from '../components/ui/ErrorText';
import { Column } from '../components/ui/Layout';
import { Screen, ScreenBody } from '../components/ui/Screen';
import { useDependencies } from '../context/DependenciesContext';
import { useAsyncTask } from '../hooks/useAsyncTask';

export default function WelcomeRoute() {
  const dependencies = useDependencies();
  const { runTask, error } = useAsyncTask();

  async function completeFirstLaunch() {
    await acceptDisclaimer(dependencies);
    router.navigate('/targets/new', { withAnchor: true });
  }

  return (
    <Screen isTinted>
      <ScreenBody gap="xxl">
        <Introduction />
        <DisclaimerCard />
        {/* The button follows the disclaimer, so that it cannot be accepted unseen. */}
        <Column gap="sm" style={{ marginTop: 'auto' }}>
          {error && <SaveErrorText />}
          <Button label="I understand" onPress={() => runTask(completeFirstLaunch)} />
          <RestoreButton variant="plain" />
        </Column>
      </ScreenBody>
    </Screen>
  );
}
