import { resolveApiBaseUrl } from './apiBaseUrl';

const assetUri = 'http://192.168.1.20:8081/assets/dishes/ramen.jpg?hash=1';

it('uses Metro’s host in development', () => {
  expect(resolveApiBaseUrl({ isDevelopment: true, assetUri })).toBe(
    'http://192.168.1.20:8080',
  );
});

it('uses the port that the dev server was given', () => {
  expect(
    resolveApiBaseUrl({ isDevelopment: true, assetUri, devServerPort: '9000' }),
  ).toBe('http://192.168.1.20:9000');
});

it('uses the configured address in a release, without a trailing slash', () => {
  const configuredUrl = 'https://api.example.com/';

  expect(
    resolveApiBaseUrl({ isDevelopment: false, assetUri, configuredUrl }),
  ).toBe('https://api.example.com');
});

it.each([undefined, 'http://api.example.com'])(
  'refuses %s in a release',
  configuredUrl => {
    expect(() =>
      resolveApiBaseUrl({ isDevelopment: false, assetUri, configuredUrl }),
    ).toThrow('LARDERLY_API_URL must start with https://');
  },
);
