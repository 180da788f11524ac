import { createFakePhoto } from '@/dev/nutrition/photo.fake';
import { getErrorText } from '@/i18n/getErrorText';
import { scanMeal } from '@/lib/api/scans';
import { listBatches } from '@/lib/db/nutrition/batches';
import { toIngredient } from '@/lib/domain/nutrition/batches';
import { createTestEntry, createTestPortion, createTestRecipe } from '../../helpers/nutrition';
import { createTestFakes } from '../../helpers/testFakes';
import { openTestRuntime } from '../../helpers/testRuntime';
import { setUpTestServer } from '../../helpers/testServer';
import { createTestUser } from '../../helpers/testUser';

const server = setUpTestServer();

async function syncDevicesSequentially(...devices) {
  for (const device of devices) await device.syncStore.getState().requestSync();
}

it('leaves 3 of 5 portions on two devices that each logged one offline', async () => {
  const { session } = await createTestUser(server.apiUrl);
  const openDevice = () =>
    openTestRuntime(createTestFakes({ apiUrl: server.apiUrl, fetch }), session);
  const devices = [await openDevice(), await openDevice()];
  await devices[0].records.saveRecord(
    'batch_recipe',
    createTestRecipe({ ingredients: [toIngredient(createTestEntry())] }),
  );
  await syncDevicesSequentially(...devices);

  for (const { fakes, records } of devices) {
    fakes.network.controls.setState({ isOffline: true });
    await records.saveRecord('food_entry', createTestPortion());
  }
  devices.forEach(({ fakes }) => fakes.network.controls.setState({ isOffline: false }));
  await syncDevicesSequentially(...devices, ...devices);

  for (const { database } of devices)
    expect(await database.read(listBatches)).toMatchObject([{ portionsLeft: 3 }]);
});

it.each([
  ['no-meal', 'Shoot from above'],
  ['scanner-outage', 'Meal scans are down'],
  ['not-an-image', 'isn’t a photo'],
  ['oversized', 'over 5 MB'],
])('explains the failure of a %s photo', async (content, expected) => {
  const { api } = await createTestUser(server.apiUrl);
  const request = { photo: createFakePhoto(content).file, timeZone: 'UTC', requestId: 'a' };

  expect(await scanMeal(api, request).catch(getErrorText)).toMatch(expected);
});
