// What a phone hands to expo-print and to the share sheet.
import { act } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { shareFile } from '@/services/shareFile';
import { faces } from '@/theme/tokens';
import { choose, createWorld, sees, tap } from './app';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///made.pdf' })),
}));
jest.mock('expo-file-system', () => ({
  File: class {
    base64 = async () => 'Rk9OVA==';
  },
}));
jest.mock('@/services/shareFile', () => ({ shareFile: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('a report becomes a PDF with its fonts inside, and a failure can be tried again', async () => {
  const world = createWorld();
  await world.openAsAnn(`/pet/${world.petId}/report`);
  sees('Vet reports come with Pro');
  await act(() => world.backend.grantPro(world.device.state.ledger.household.id));
  await act(() => jest.advanceTimersByTimeAsync(400));
  await choose('1Y');

  printToFileAsync.mockRejectedValueOnce(new Error('No space left'));
  await tap('Share or print PDF');
  sees(/The PDF could not be made/);
  expect(shareFile).not.toHaveBeenCalled();

  await tap('Share or print PDF');
  const { html, ...paper } = printToFileAsync.mock.lastCall[0];
  expect(paper).toMatchObject({ width: 612, height: 792, margins: { left: 40 }, textZoom: 100 });
  expect(html).toContain('A body check set a goal of 16');
  expect(html.includes('@page')).toBe(Platform.OS === 'android');
  for (const family of Object.values(faces)) {
    expect(html).toMatch(new RegExp(`@font-face { font-family: ${family};[^}]*base64,Rk9OVA==`));
  }
  expect(shareFile.mock.calls).toEqual([
    ['file:///made.pdf', 'Biscuit, vet report, Mar 9, 2027', 'pdf'],
  ]);
});

test('the feeding sheet takes the same path, with no need of Pro', async () => {
  await createWorld().openAsAnn('/feeding-sheet');
  await tap('Share or print PDF');
  expect(printToFileAsync.mock.lastCall[0].html).toMatch(/Biscuit.*Kibble.*72.*72/s);
  expect(shareFile.mock.calls).toEqual([['file:///made.pdf', 'Feeding sheet, Mar 9, 2027', 'pdf']]);
});
