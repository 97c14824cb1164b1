import { renderApp } from '../../test/renderApp';
import { pressButton } from '../../test/userActions';
import vectors from '../../test/widget/vectors.json';

// From this vector's snapshot, the Kotlin and Swift logic compute 0 days and savings of $15.00.
test('logging a slip writes the snapshot of the vector "a slip 30 seconds ago"', async () => {
  const services = await renderApp({}, '/slips/new?targetId=soda');

  await pressButton('Save');

  const { snapshot } = vectors.find(({ name }) => name === 'a slip 30 seconds ago');
  expect(services.writeWidgetSnapshot).toHaveBeenLastCalledWith(snapshot);
});
