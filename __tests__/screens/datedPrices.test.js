import { screen } from '@testing-library/react-native';
import { buildTarget, subtractDays } from '../../test/builders';
import { renderApp } from '../../test/renderApp';
import { pressButton, pressControl, suspendApp, typeText } from '../../test/userActions';

const PAST_PRICES = [{ unitPrice: 1, unitsPerDay: 2, endAt: subtractDays(50) }];

function openTargetForm(pastPrices = []) {
  return renderApp(
    { targets: [buildTarget({ startAt: subtractDays(100), pastPrices })] },
    '/targets/soda/edit',
  );
}

test.each([
  [0, '$500.00 saved'],
  [10, '$560.00 saved'],
])('%d days after a change to 3.00 "From now on", shows %s', async (dayCount, expectedText) => {
  await openTargetForm();
  await typeText('Price of one', '3.00');
  await pressControl('radio', 'From now on');
  await pressButton('Save');

  await suspendApp(dayCount * 86_400_000);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('"Since the start" is preselected and replaces every earlier price', async () => {
  await openTargetForm(PAST_PRICES);

  await typeText('How many a day', '1');
  await pressButton('Save');

  expect(screen.getByText('$250.00 saved')).toBeVisible();
});

test('keeps earlier prices when another field changes', async () => {
  await openTargetForm(PAST_PRICES);

  await typeText('Name', 'Cola');
  await pressButton('Save');

  expect(screen.getByText('$350.00 saved')).toBeVisible();
});

test('does not ask when the same price is typed differently', async () => {
  await openTargetForm();

  await typeText('Price of one', '2,5');

  expect(screen.queryByText('From now on')).toBeNull();
});

test('says that a change of currency converts nothing', async () => {
  await openTargetForm();

  await pressButton('Currency: USD');
  await pressControl('radio', /AED/);

  expect(screen.getByText(/Amounts are not converted/)).toBeVisible();
});
