import { runCli } from './runCli';

test.each([
  ['preview', ''],
  ['production', 'http://api.example.com'],
])('the %s profile fails to build with EXPO_PUBLIC_API_URL %j', (profile, apiUrl) => {
  const environment = { EAS_BUILD_PROFILE: profile, EXPO_PUBLIC_API_URL: apiUrl };

  expect(() => runCli('expo', ['config'], environment)).toThrow('must be an HTTPS base URL');
});

test.each([
  ['development', ''],
  ['production', 'https://api.example.com'],
])('the %s profile accepts EXPO_PUBLIC_API_URL %j', (profile, apiUrl) => {
  const config = runCli('expo', ['config'], {
    EAS_BUILD_PROFILE: profile,
    EXPO_PUBLIC_API_URL: apiUrl,
  });

  expect(config.name).toBe('Weltwise');
});

test('the dev project shares the config, with paths rebased', () => {
  const config = runCli('expo', ['config', 'dev']);

  expect(config).toMatchObject({
    scheme: 'weltwise',
    icon: '../assets/icon.png',
    extra: { router: { sitemap: false } },
  });
});
