import { screen } from '@testing-library/react-native';
import { buildSecondTarget, buildTarget, subtractDays } from '../../test/builders';
import { renderApp } from '../../test/renderApp';
import { pressControl } from '../../test/userActions';

beforeEach(() =>
  renderApp(
    { targets: [buildTarget(), buildSecondTarget({ startAt: subtractDays(400), archived: true })] },
    '/badges',
  ),
);

test('shows the date on which a badge was earned', () => {
  expect(screen.getByLabelText('1 day badge: earned Jan 6, 2027')).toBeVisible();
});

test('marks the unearned badges as locked', () => {
  expect(screen.getAllByText('Locked')).toHaveLength(7);
});

test('shows the time to the next badge', () => {
  expect(screen.getByText('Next: 7 days')).toBeVisible();
  expect(screen.getByText('4d 0h to go')).toBeVisible();
});

test('opens the album of another target, even an archived one', async () => {
  await pressControl('radio', /Cake/);

  expect(screen.getByText(/^9 of 9 earned/)).toBeVisible();
});
