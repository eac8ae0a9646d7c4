import { createConfig } from './app.config';

const RELEASE_ENVIRONMENT = {
  API_URL: 'https://api.millrace.example',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
  GOOGLE_SERVICES_JSON: './google-services.json',
  GOOGLE_SERVICES_PLIST: './GoogleService-Info.plist',
};

describe('release build', () => {
  it('passes API_URL to the app', () => {
    expect(createConfig(RELEASE_ENVIRONMENT).extra?.apiUrl).toBe('https://api.millrace.example');
  });

  it('includes the Crashlytics plugin', () => {
    const { plugins } = createConfig(RELEASE_ENVIRONMENT);

    expect(plugins).toContain('@react-native-firebase/crashlytics');
  });

  it('rejects an API_URL without HTTPS', () => {
    const environment = { ...RELEASE_ENVIRONMENT, API_URL: 'http://api.millrace.example' };

    expect(() => createConfig(environment)).toThrow('API_URL must start with https://');
  });

  it.each(Object.keys(RELEASE_ENVIRONMENT))('rejects an empty %s', (name) => {
    const environment = { ...RELEASE_ENVIRONMENT, [name]: '' };

    expect(() => createConfig(environment)).toThrow(`A release build requires ${name}.`);
  });

  it('validates a production bundle of the development variant', () => {
    const environment = { APP_VARIANT: 'development', NODE_ENV: 'production' };

    expect(() => createConfig(environment)).toThrow('A release build requires');
  });
});

describe('development build', () => {
  it('accepts an API_URL without HTTPS', () => {
    const config = createConfig({ APP_VARIANT: 'development', API_URL: 'http://localhost:9000' });

    expect(config.extra?.apiUrl).toBe('http://localhost:9000');
  });

  it('omits the Firebase plugins without a services file', () => {
    const { plugins } = createConfig({ APP_VARIANT: 'development' });

    expect(plugins).not.toContain('@react-native-firebase/app');
  });
});
