jest.mock('react-native', () => jest.requireActual('./react-native'));
jest.mock('expo', () => ({ requireOptionalNativeModule: () => null }));

const loaded = [];
for (const name of ['expo-widgets', 'react-native-android-widget', 'react-native-watch-connectivity', '@/store/inbox'])
  jest.doMock(name, () => loaded.push(name));

test.each(['ios', 'android'])('without the native modules, %s starts with none of their code', (platform) => {
  jest.requireActual(`@/widgets/start.${platform}`);
  expect(loaded).toEqual([]);
});
