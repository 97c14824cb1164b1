import { screen } from '@testing-library/react-native';
import {
  buildCravings,
  buildCravingsAt,
  buildSecondTarget,
  buildSlip,
  buildTarget,
  subtractDays,
} from '../../test/builders';
import { renderApp } from '../../test/renderApp';
import { pressButton, pressControl } from '../../test/userActions';

test('asks for 5 cravings when there are 4', async () => {
  await renderApp({ cravings: buildCravings(4) }, '/insights');

  expect(screen.getByText('Log at least 5 cravings to see patterns')).toBeVisible();
});

test('divides ridden-out cravings by cravings of every outcome', async () => {
  const cravings = [
    ...buildCravings(5),
    ...buildCravings(2, { outcome: 'slipped' }),
    ...buildCravings(1, { outcome: 'abandoned' }),
  ];

  await renderApp({ cravings }, '/insights');

  for (const label of ['Ride-out rate: 63%', 'Ridden out: 5', 'Slipped: 2', 'Left early: 1']) {
    expect(screen.getByLabelText(label)).toBeVisible();
  }
});

test('gives the hour chart a text equivalent', async () => {
  await renderApp(
    { cravings: buildCravingsAt('00:10', '12:00', '21:00', '21:30', '21:59') },
    '/insights',
  );

  expect(screen.getByLabelText('Cravings by hour. 12 am: 1, 12 pm: 1, 9 pm: 3')).toBeVisible();
});

test.each([
  ['7 days', '1 craving, all targets'],
  ['30 days', '3 cravings, all targets'],
  ['90 days', '7 cravings, all targets'],
  ['All', '15 cravings, all targets'],
  ['🍰 Cake', '8 cravings, Cake'],
])('filters by "%s"', async (optionName, expectedSubtitle) => {
  const cravings = [
    ...buildCravings(1, { startedAt: subtractDays(7) }),
    ...buildCravings(2, { startedAt: subtractDays(7.01) }),
    ...buildCravings(4, { startedAt: subtractDays(31) }),
    ...buildCravings(8, { startedAt: subtractDays(91), targetId: 'cake' }),
  ];
  await renderApp({ targets: [buildTarget(), buildSecondTarget()], cravings }, '/insights');

  await pressControl('radio', optionName);

  expect(screen.getByText(expectedSubtitle)).toBeVisible();
});

describe('weekly trend', () => {
  beforeEach(() =>
    renderApp(
      {
        targets: [buildTarget({ startAt: subtractDays(90) }), buildSecondTarget()],
        cravings: [
          ...buildCravings(1, { intensity: 2 }),
          ...buildCravings(1, { intensity: 5, targetId: 'cake' }),
          ...buildCravings(1, { startedAt: '2027-01-03T00:00:00.000-05:00' }),
          ...buildCravings(4, { startedAt: '2027-01-02T23:59:00.000-05:00' }),
          ...buildCravings(6, { startedAt: '2026-11-02T12:00:00.000-05:00' }),
        ],
        slips: [buildSlip()],
      },
      '/insights',
    ),
  );

  test('counts cravings and slips by calendar week', () => {
    expect(
      screen.getByLabelText(/Dec 27: 4 cravings, 0 slips\. Week of Jan 3: 3 cravings, 1 slip/),
    ).toBeVisible();
  });

  test('averages only the cravings that have an intensity', () => {
    expect(screen.getByLabelText(/average intensity 3\.5\.$/)).toBeVisible();
  });

  test('follows the target filter', async () => {
    await pressControl('radio', '🍰 Cake');

    expect(
      screen.getByLabelText(/Jan 3: 1 craving, 0 slips, average intensity 5\.0/),
    ).toBeVisible();
  });

  test('leaves out the weeks before the first record', async () => {
    await pressControl('radio', '🍰 Cake');

    expect(screen.getByLabelText(/^Week of Jan 3/)).toBeVisible();
  });

  test('pages to earlier weeks', async () => {
    await pressButton('Previous weeks');

    expect(screen.getByLabelText(/Week of Nov 1: 6 cravings/)).toBeVisible();
  });
});
