import { screen } from '@testing-library/react-native';
import { buildCravingsAt } from '../../test/builders';
import { renderApp } from '../../test/renderApp';
import { pressControl } from '../../test/userActions';

test('says that most cravings hit after 9 pm', async () => {
  await renderApp({
    cravings: buildCravingsAt('08:00', '13:00', '21:10', '21:40', '22:10', '22:40'),
  });

  await pressControl('tab', 'Insights');

  expect(screen.getByText('Most cravings hit after 9 pm')).toBeVisible();
});
