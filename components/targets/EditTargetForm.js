import { deleteTarget, editTarget } from '../../actions/targets';
import { useDependencies } from '../../context/DependenciesContext';
import { useLocale } from '../../context/LocaleContext';
import { useForm } from '../../hooks/useForm';
import { formatDecimalInput } from '../../utils/decimalInput';
import { navigateHome } from '../navigation/routerActions';
import { DeleteButton } from '../ui/DeleteButton';
import { FormScreen } from '../ui/FormScreen';
import { PriceScopeField } from './PriceScopeField';
import { TargetFields } from './TargetFields';

export function EditTargetForm({ target }) {
  const dependencies = useDependencies();
  const locale = useLocale();
  const form = useForm(() => ({
    name: target.name,
    emoji: target.emoji,
    unitPrice: formatDecimalInput(target.unitPrice, locale),
    unitsPerDay: formatDecimalInput(target.unitsPerDay, locale),
    currency: target.currency,
    startAt: target.startAt,
    priceScope: 'sinceStart',
  }));
  const currencyHint =
    form.values.currency === target.currency
      ? null
      : 'Amounts are not converted: the numbers stay, and only the currency changes.';

  return (
    <FormScreen
      title="Edit target"
      form={form}
      onSave={() =>
        form.submitForm((values) => editTarget(dependencies, target.id, values), navigateHome)
      }
    >
      <TargetFields form={form} currencyHint={currencyHint}>
        <PriceScopeField form={form} target={target} />
      </TargetFields>
      <DeleteButton
        label="Delete target"
        question={`Delete ${target.name}?`}
        message="Its slips, cravings, skips and badges go with it, and this can’t be undone. To keep them, archive it instead."
        form={form}
        onDelete={() => deleteTarget(dependencies, target.id)}
        onDeleted={navigateHome}
      />
    </FormScreen>
  );
}
