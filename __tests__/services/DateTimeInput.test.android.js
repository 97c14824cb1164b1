import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp';
import { pressButton } from '../../test/userActions';

const PICKED_DATE = new Date('2027-01-05T22:00:00-05:00');

function getOpenDialog() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(async () => {
  await renderApp({}, '/targets/new');
  await pressButton(/^Start:/);
});

test('opens the time dialog on the date picked in the date dialog', async () => {
  await act(() => getOpenDialog().onValueChange({}, PICKED_DATE));

  expect(DateTimePickerAndroid.open.mock.calls).toMatchObject([
    [{ mode: 'date' }],
    [{ mode: 'time', value: PICKED_DATE }],
  ]);
});

test('keeps the value until the time dialog is confirmed', async () => {
  await act(() => getOpenDialog().onValueChange({}, PICKED_DATE));

  expect(screen.getByRole('button', { name: /^Start: Jan 8, 2027/ })).toBeVisible();
});

test('reports a dialog that fails to open', async () => {
  await act(() => getOpenDialog().onError(new Error('No activity')));

  expect(screen.getByRole('alert')).toHaveTextContent(/picker didn’t open/);
});
