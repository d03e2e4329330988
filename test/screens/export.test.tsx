// What a phone writes and hands to the share sheet, and what it says when it cannot.
import { act, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { CREDENTIALS_KEY } from '@/data/stored';
import { WRITES } from '../memoryBackend/faults';
import { addPet, daysAgo, logMeal, removePet, stamped, times } from '../sync/support/intents';
import { choose, createWorld, sees, tap } from './app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

beforeEach(() => jest.clearAllMocks());

const sharedText = () => new File(shareAsync.mock.lastCall[0]).text();
const pagesAskedOf = ({ network }) => network.calls.filter(({ name }) => name === 'exportPage');

async function openExport() {
  const world = createWorld();
  await world.openAsAnn('/settings');
  const { token } = JSON.parse(world.device.disk.values.get(CREDENTIALS_KEY));
  await tap(/Export data/);
  const { backend, device, petId } = world;
  return { backend, device, petId, server: backend.as(token) };
}

async function submit(device, intent) {
  await act(() => device.client.submit(intent));
  await act(() => jest.advanceTimersByTimeAsync(400));
}

test('each file reaches the share sheet with its name and type', async () => {
  await openExport();
  await tap('Share or save CSV');
  sees('Tuckwell weights 2027-03-09.csv');
  const [uri, options] = shareAsync.mock.lastCall;
  expect(decodeURI(uri)).toMatch(/\/Tuckwell weights 2027-03-09\.csv$/);
  expect(options).toEqual({ mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  expect([...(await new File(uri).bytes()).slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(await sharedText()).toContain('\r\nBiscuit,2027-03-09,08:00:00,UTC+00:00,20,,Ann\r\n');

  await choose(/Everything/);
  await tap('Share or save JSON');
  expect(shareAsync.mock.lastCall[1]).toEqual({ mimeType: 'application/json', UTI: 'public.json' });
  expect(JSON.parse(await sharedText()).pets).toMatchObject([{ foods: [{ name: 'Kibble' }] }]);
});

test('offline it says so, and what was logged meanwhile is in the file afterwards', async () => {
  const { device, petId } = await openExport();
  await act(async () => device.goOffline());
  await submit(device, logMeal(petId, { note: 'In the woods' }));
  await choose(/Feeding/);
  sees('Exporting needs a connection');
  sees(/the 1 change waiting on this device will be included/);

  await tap('Share or save CSV');
  sees(/could not be reached/);
  expect(shareAsync).not.toHaveBeenCalled();

  device.network.setFailure(null);
  await tap('Try again');
  expect(await sharedText()).toContain('In the woods');
});

test('it says that a change which was turned down is left out, and makes no empty file', async () => {
  const { device, petId } = await openExport();
  device.network.setFailure({ code: 'pet_read_only', message: '' }, { only: WRITES });
  await submit(device, logMeal(petId));
  sees('1 change on this device was not saved, so no export includes it.');

  await choose(/Feeding/);
  await tap('Share or save CSV');
  sees('Nothing to export yet');
  expect(shareAsync).not.toHaveBeenCalled();
});

test.each(['Cancel', 'Back'])('%s calls it off', async (button) => {
  const { device } = await openExport();
  const release = device.network.holdReplies('exportPage');
  await tap('Share or save CSV');
  await tap('Share or save CSV');
  expect(screen.getByRole('progressbar', { name: 'Getting ready…' })).toBeOnTheScreen();
  await tap(button);
  await act(async () => release());
  expect(screen.queryByRole('progressbar')).toBeNull();
  expect(pagesAskedOf(device)).toHaveLength(1);
  expect(shareAsync).not.toHaveBeenCalled();
});

test('a long export shows its progress, and carries on from where the connection broke', async () => {
  const { device, petId, server } = await openExport();
  const meals = times(2100, () => stamped(logMeal(petId, { at: daysAgo(400) })));
  await act(async () => {
    while (meals.length > 0) await server.writeEntries(meals.splice(0, 500));
  });
  await choose(/Feeding/);
  const releaseFirst = device.network.holdReplies('exportPage');
  await tap('Share or save CSV');
  const releaseSecond = device.network.holdReplies('exportPage');
  device.network.setFailure('replyLost', { only: ['exportPage'], times: 1 });
  await act(async () => releaseFirst());
  sees(/^2,00\d of 2,100$/);
  await act(async () => releaseSecond());
  sees('No file was made');

  await tap('Try again');
  sees('2,100 records are in your file');
  const [, lost, again] = pagesAskedOf(device).map(({ args }) => args[0]);
  expect(again).toEqual(lost);
});

test('a full disk and a share sheet that fails can each be tried again', async () => {
  await openExport();
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left');
  });
  await tap('Share or save CSV');
  sees(/Check that this device has room/);

  shareAsync.mockRejectedValueOnce(new Error('No activity'));
  await tap('Try again');
  sees(/could not be shared/);
  await tap('Share it again');
  expect(shareAsync).toHaveBeenCalledTimes(2);
  expect((await sharedText()).match(/Biscuit/g)).toHaveLength(1);
});

test('with no pets, the account can still be exported', async () => {
  const { device, petId } = await openExport();
  await submit(device, removePet(petId));
  sees('No history yet');
  await tap('Share or save JSON');
  expect(JSON.parse(await sharedText())).toMatchObject({ user: { displayName: 'Ann' }, pets: [] });
});

test('when the server starts over, nothing from before stays in the file', async () => {
  const { backend, device } = await openExport();
  const formerHome = backend.as((await backend.signIn('kit@example.com')).token);
  await act(() => formerHome.write(stamped(addPet())));
  jest
    .spyOn(device.client, 'fetchExportPage')
    .mockResolvedValueOnce({ ...(await formerHome.exportPage({})), more: true });
  await choose(/Everything/);
  await tap('Share or save JSON');
  expect(JSON.parse(await sharedText()).pets).toMatchObject([{ pet: { name: 'Biscuit' } }]);
});
