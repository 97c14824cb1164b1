import { screen } from '@testing-library/react-native';
import { buildSlip, buildTarget, subtractDays } from '../../test/builders';
import { renderApp } from '../../test/renderApp';

test('puts the disclaimer above the entries', async () => {
  await renderApp({}, '/learn');

  expect(screen.getAllByRole('heading')[1]).toHaveTextContent('Your health comes first');
});

test('shows all 16 entries with a selectable source address on day 0', async () => {
  await renderApp({ targets: [] }, '/learn');

  expect(screen.getAllByText(/^https?:\/\//).filter(({ props }) => props.selectable)).toHaveLength(
    16,
  );
});

test('marks the days since the start, regardless of slips', async () => {
  await renderApp(
    { targets: [buildTarget({ startAt: subtractDays(8) })], slips: [buildSlip()] },
    '/learn',
  );

  const [, middleElement] = screen.getAllByText(/^(Day 7|Day 10|You’re here.*)$/);

  expect(middleElement).toHaveTextContent('You’re here: day 8');
});
