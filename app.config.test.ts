import createAppConfig from './app.config';

const RELEASE_ENVIRONMENT = {
  NODE_ENV: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.example.org',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
  GOOGLE_SERVICES_FILE: './google-services.json',
};

function createConfig(environment: Record<string, string>) {
  jest.replaceProperty(process, 'env', environment as NodeJS.ProcessEnv);
  return createAppConfig();
}

afterEach(() => jest.restoreAllMocks());

it('passes the map keys to the map plugin', () => {
  expect(createConfig(RELEASE_ENVIRONMENT).plugins).toContainEqual([
    'react-native-maps',
    { iosGoogleMapsApiKey: 'ios-key', androidGoogleMapsApiKey: 'android-key' },
  ]);
});

it.each([
  'EXPO_PUBLIC_API_URL',
  'GOOGLE_MAPS_IOS_API_KEY',
  'GOOGLE_MAPS_ANDROID_API_KEY',
  'GOOGLE_SERVICES_FILE',
])('refuses a release without %s', (name) => {
  expect(() => createConfig({ ...RELEASE_ENVIRONMENT, [name]: '' })).toThrow(`${name} is not set`);
});

it.each(['http://api.example.org', 'api.example.org', 'https://'])(
  'refuses a release whose API URL is %s',
  (url) => {
    expect(() => createConfig({ ...RELEASE_ENVIRONMENT, EXPO_PUBLIC_API_URL: url })).toThrow(
      `EXPO_PUBLIC_API_URL "${url}" is not an https:// URL`,
    );
  },
);

it('treats the EAS preview profile as a release', () => {
  expect(() => createConfig({ EAS_BUILD_PROFILE: 'preview' })).toThrow('Cannot make a release');
});

it('allows a development build with a local API URL and no keys', () => {
  expect(createConfig({ EXPO_PUBLIC_API_URL: 'http://192.0.2.1:3000' }).name).toBe('Tukki');
});
