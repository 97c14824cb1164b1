import { fireEvent, screen } from '@testing-library/react-native';
import { buildProgressPhoto, buildReasonCards, buildSkip } from '../../test/builders';
import { createFakeFileStore } from '../../test/fakeFileStore';
import { createTestDependencies } from '../../test/fakeServices';
import { launchApp, renderApp } from '../../test/renderApp';
import { pressButton, pressControl } from '../../test/userActions';

const MISSING_PATH = 'photos/missing.jpg';
const RECORDS = {
  reasonCards: buildReasonCards(1, { photoPath: MISSING_PATH }),
  skips: [buildSkip({ photoPath: MISSING_PATH })],
  progressPhotos: [
    buildProgressPhoto({ id: 'first', photoPath: MISSING_PATH }),
    buildProgressPhoto({ id: 'second' }),
  ],
};

async function renderWithMissingFile(url) {
  const { services } = await createTestDependencies(RECORDS);
  services.documentFiles.files.delete(MISSING_PATH);
  await launchApp(services, url);
}

async function replacePhoto() {
  await pressButton(/Replace/);
  await pressButton('Take photo');
  await pressButton('Save');
}

test.each([
  '/photos',
  '/craving',
  '/targets/soda',
  '/progress/compare?firstId=first&secondId=second',
])('replaces a missing photo from %s', async (url) => {
  await renderWithMissingFile(url);

  await replacePhoto();

  expect(screen.queryByText('Photo missing')).toBeNull();
});

test('replaces a missing photo from Before/After', async () => {
  await renderWithMissingFile('/photos');
  await pressControl('radio', 'Before/After');

  await replacePhoto();

  expect(screen.queryByText('Photo missing')).toBeNull();
});

test('offers "Replace" for a file that cannot be decoded', async () => {
  await renderApp({ reasonCards: buildReasonCards(1) }, '/photos');

  await fireEvent(screen.getByLabelText('Reason card 1'), 'error', {
    nativeEvent: { error: 'Bad JPEG' },
  });

  expect(screen.getByRole('button', { name: /Replace/ })).toBeVisible();
});

test('loads photos from a document directory that has moved', async () => {
  const { services } = await createTestDependencies({ reasonCards: buildReasonCards(1) });
  const documentFiles = createFakeFileStore('file:///moved', {
    files: services.documentFiles.files,
  });

  await launchApp({ ...services, documentFiles }, '/photos');

  expect(screen.getByLabelText('Reason card 1').props.source).toMatchObject([
    { uri: 'file:///moved/photos/card-0.jpg' },
  ]);
});
