import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { createWorld, sees, tap } from './app';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('the card is taken at 1080 pixels and shared by name, again after a failure', async () => {
  const isIos = Platform.OS === 'ios';
  const taken = new File(Paths.cache, 'snapshot.png');
  taken.write('picture');
  captureRef.mockResolvedValue(isIos ? taken.uri.replace('file://', '') : taken.uri);
  shareAsync.mockRejectedValueOnce(new Error('No sheet'));
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  jest.spyOn(console, 'error');

  const world = createWorld();
  await world.openAsAnn(`/pet/${world.petId}/card`);
  sees('Aiming for 16 kg');
  sees('Made with Tuckwell');
  const [staged] = screen.getAllByText('Biscuit', { includeHiddenElements: true }).slice(-2);
  expect(staged).toHaveStyle({ fontSize: 44 });
  expect(staged).toHaveProp('allowFontScaling', false);

  await tap('Share');
  sees('The card could not be shared. Try again.');
  await tap('Share');
  expect(screen.queryByText(/could not be shared/)).toBeNull();

  const size = isIos ? { width: 360, height: 450 } : { width: 1080, height: 1350 };
  expect(captureRef.mock.lastCall[1]).toEqual({ format: 'png', ...size });
  const shared = new File(Paths.cache, 'Biscuit Tuckwell 2027-03-09.png');
  expect(shareAsync).toHaveBeenCalledTimes(2);
  expect(shareAsync).toHaveBeenLastCalledWith(shared.uri, {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
  expect(await shared.text()).toBe('picture');
  expect(console.error).not.toHaveBeenCalled();
});
