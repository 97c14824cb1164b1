import { router } from 'expo-router';
import { finishCraving, startNextRound } from '../../actions/cravings';
import { useDependencies } from '../../context/DependenciesContext';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { SaveErrorText } from '../ui/ErrorText';

export function CravingAnswers({ activeCraving, isRoundComplete }) {
  const dependencies = useDependencies();
  const { runTask, error } = useAsyncTask();
  const slipHref = `/slips/new?targetId=${activeCraving.targetId}&cravingId=${activeCraving.id}`;
  return (
    <>
      {error && <SaveErrorText />}
      <Button
        label="Yes, it passed"
        onPress={() => runTask(() => finishCraving(dependencies, 'riddenOut'))}
      />
      <ButtonRow>
        {isRoundComplete && (
          <Button
            label="Not yet"
            variant="secondary"
            onPress={() => runTask(() => startNextRound(dependencies))}
          />
        )}
        <Button
          label="No, I slipped"
          variant="secondary"
          onPress={() => router.navigate(slipHref)}
        />
      </ButtonRow>
    </>
  );
}
