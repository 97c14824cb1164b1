import { screen } from '@testing-library/react-native';
import { COMPLETE_RECORDS } from '../../test/completeRecords';
import { launchApp, renderApp } from '../../test/renderApp';
import { listRouteUrls } from '../../test/routeUrls';
import { pressButton } from '../../test/userActions';

const accessNetwork = jest.fn(() => {
  throw new Error('Network request failed');
});

beforeAll(() => {
  for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
    Object.defineProperty(globalThis, name, { value: accessNetwork, configurable: true });
  }
});

test.each(listRouteUrls())('renders %s without network access', async (url) => {
  await renderApp(COMPLETE_RECORDS, url);

  expect(screen.getAllByRole('heading')[0]).not.toHaveTextContent(/went wrong|isn’t here/);
  expect(accessNetwork).not.toHaveBeenCalled();
});

test('renders First launch and the currency list without network access', async () => {
  await launchApp();
  await pressButton('I understand');

  await pressButton('Currency: USD');

  expect(screen.getByRole('radio', { name: /AED/ })).toBeOnTheScreen();
  expect(accessNetwork).not.toHaveBeenCalled();
});
