import { deleteGoal, saveGoal } from '../../actions/goals';
import { useDependencies } from '../../context/DependenciesContext';
import { useLocale } from '../../context/LocaleContext';
import { useForm } from '../../hooks/useForm';
import { formatDecimalInput } from '../../utils/decimalInput';
import { navigateBack } from '../navigation/routerActions';
import { DeleteButton } from '../ui/DeleteButton';
import { FormScreen } from '../ui/FormScreen';
import { TextField } from '../ui/TextField';

export function GoalForm({ target: { id: targetId, goal, currency } }) {
  const dependencies = useDependencies();
  const locale = useLocale();
  const form = useForm(() => ({
    name: goal?.name ?? '',
    amount: goal ? formatDecimalInput(goal.amount, locale) : '',
  }));
  return (
    <FormScreen
      title="Savings goal"
      form={form}
      onSave={() =>
        form.submitForm((values) => saveGoal(dependencies, targetId, values), navigateBack)
      }
    >
      <TextField
        label="What are you saving for?"
        placeholder="A new bike, a weekend away…"
        {...form.getFieldProps('name')}
      />
      <TextField
        label="Amount"
        hint={`In ${currency}. What you’ve already saved counts.`}
        inputMode="decimal"
        {...form.getFieldProps('amount')}
      />
      {goal && (
        <DeleteButton
          label="Delete goal"
          question="Delete this goal?"
          message="Your savings stay as they are."
          form={form}
          onDelete={() => deleteGoal(dependencies, targetId)}
        />
      )}
    </FormScreen>
  );
}
