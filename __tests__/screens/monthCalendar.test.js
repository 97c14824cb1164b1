import { screen } from '@testing-library/react-native';
import { buildSlip, buildTarget } from '../../test/builders';
import { renderApp } from '../../test/renderApp';
import { pressButton } from '../../test/userActions';

const SLIP_TIMES = [
  '2026-12-09T08:00:00.000-05:00',
  '2026-12-09T23:30:00.000-05:00',
  '2026-12-27T00:30:00.000+13:00',
];

beforeEach(() =>
  renderApp(
    {
      targets: [buildTarget({ startAt: '2026-11-21T18:00:00.000-05:00' })],
      slips: SLIP_TIMES.map((at) => buildSlip({ at })),
    },
    '/targets/soda',
  ),
);

test('counts only the days up to today', () => {
  expect(screen.getByText('8 of 8 days without a slip')).toBeVisible();
});

test('counts a day with two slips once', async () => {
  await pressButton('Previous month');

  expect(screen.getByText('29 of 31 days without a slip')).toBeVisible();
});

test('marks each slip on its recorded date', async () => {
  await pressButton('Previous month');

  expect(screen.getByLabelText('Calendar. Days with a slip: 9, 27')).toBeVisible();
});

test('ends at the month of the start and counts only the days from it', async () => {
  await pressButton('Previous month');
  await pressButton('Previous month');

  expect(screen.getByText('10 of 10 days without a slip')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});
