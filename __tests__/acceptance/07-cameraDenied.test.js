import { screen } from '@testing-library/react-native';
import { createTestDependencies, readStoredState } from '../../test/fakeServices';
import { launchApp } from '../../test/renderApp';
import { pressButton, suspendApp } from '../../test/userActions';

async function openSkipFormWithCameraDenied() {
  const { services } = await createTestDependencies();
  services.photoPicker.isCameraDenied.mockResolvedValue(true);
  await launchApp(services);
  await pressButton('I skipped a treat');
  return services;
}

test('explains the denial', async () => {
  await openSkipFormWithCameraDenied();

  expect(screen.getByRole('alert')).toHaveTextContent(/isn’t allowed to use the camera/);
});

test('opens the system settings', async () => {
  const services = await openSkipFormWithCameraDenied();

  await pressButton('Open Settings');

  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('saves a skip without a photo', async () => {
  const services = await openSkipFormWithCameraDenied();

  await pressButton('Save');

  expect((await readStoredState(services)).skips).toMatchObject([{ amount: 2.5, photoPath: null }]);
});

test('checks the permission again on return to the app', async () => {
  const services = await openSkipFormWithCameraDenied();
  services.photoPicker.isCameraDenied.mockResolvedValue(false);

  await suspendApp(5000);

  expect(screen.queryByRole('button', { name: 'Open Settings' })).toBeNull();
});
