import { screen } from '@testing-library/react-native';
import { buildReasonCards } from '../../test/builders';
import { renderApp } from '../../test/renderApp';
import { pressControl } from '../../test/userActions';

test('disables the add button and shows "5 of 5 used"', async () => {
  await renderApp({ reasonCards: buildReasonCards(5) });

  await pressControl('tab', 'Photos');

  expect(screen.getByRole('button', { name: 'Add a reason card' })).toBeDisabled();
  expect(screen.getByText('5 of 5 used')).toBeVisible();
});
