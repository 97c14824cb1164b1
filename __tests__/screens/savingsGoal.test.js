import { screen } from '@testing-library/react-native';
import { buildTarget } from '../../test/builders';
import { renderApp } from '../../test/renderApp';
import { pressButton, typeText } from '../../test/userActions';

async function addGoal(amountText) {
  await renderApp({}, '/targets/soda');
  await pressButton('Set a savings goal');
  await typeText('What are you saving for?', 'Bike');
  await typeText('Amount', amountText);
  await pressButton('Save');
}

test('shows a new goal’s progress and expected date', async () => {
  await addGoal('65');

  expect(screen.getByText('$15.00 of $65.00')).toBeVisible();
  expect(screen.getByText('Expected by Jan 18, 2027')).toBeVisible();
});

test('says when the goal is reached', async () => {
  await addGoal('15');

  expect(screen.getByText(/Goal reached/)).toBeVisible();
});

test('rejects an amount of 0', async () => {
  await addGoal('0');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount above 0.');
});

test.each([0, 0.01])(
  'gives no date for the largest goal at a unit price of %d',
  async (unitPrice) => {
    await renderApp(
      { targets: [buildTarget({ unitPrice, goal: { name: 'Island', amount: 99_999_999 } })] },
      '/targets/soda',
    );

    expect(screen.getByText('Every skipped treat brings it closer.')).toBeVisible();
  },
);

test('deletes a goal', async () => {
  await addGoal('65');
  await pressButton(/Bike/);

  await pressButton('Delete goal');
  await pressButton('Delete');

  expect(screen.getByRole('button', { name: 'Set a savings goal' })).toBeVisible();
});
