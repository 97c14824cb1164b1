import { screen } from '@testing-library/react-native';
import { buildTarget, subtractDays } from '../../test/builders';
import { renderApp } from '../../test/renderApp';
import { pickDateTime, pressButton, typeText } from '../../test/userActions';

beforeEach(async () => {
  await renderApp({ targets: [buildTarget({ startAt: subtractDays(10) })] }, '/targets/soda');
  await pressButton('Log slip');
});

test('splits the streak at a backdated slip and keeps the savings', async () => {
  await pickDateTime('When', subtractDays(3));
  await pressButton('Save');

  expect(screen.getByRole('timer')).toHaveTextContent('3d0h0m');
  expect(screen.getByLabelText('Longest streak: 7d 0h')).toBeVisible();
  expect(screen.getByLabelText('Saved: $50.00')).toBeVisible();
});

test('lists the slip with its note', async () => {
  await typeText('Note (optional)', 'Birthday dinner');
  await pressButton('Save');

  expect(screen.getByText('Birthday dinner')).toBeOnTheScreen();
});

test.each([
  ['in the future', -1, /isn’t in the future/],
  ['before the start', 11, /Soda started on Dec 29, 2026/],
])('rejects a time %s', async (_description, dayCount, expectedMessage) => {
  await pickDateTime('When', subtractDays(dayCount));
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('rejects a note above 280 characters', async () => {
  await typeText('Note (optional)', 'a'.repeat(281));
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Use at most 280 characters. This has 281.');
});
