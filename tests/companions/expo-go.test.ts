import { firstScreenDrawn, reportFirstScreen } from '@/store/first-screen';

jest.mock('react-native', () => jest.requireActual('./react-native'));
jest.mock('expo', () => ({ requireOptionalNativeModule: () => null }));

const loaded = [];
for (const name of ['expo-widgets', 'react-native-android-widget', 'react-native-watch-connectivity', '@/store/inbox'])
  jest.doMock(name, () => loaded.push(name));

test.each(['ios', 'android'])('without the native modules, %s starts with none of their code', async (platform) => {
  jest.requireActual(`@/widgets/start.${platform}`);
  reportFirstScreen();
  await firstScreenDrawn;
  expect(loaded).toEqual([]);
});
