import { parseApiUrl } from '@/services/apiUrl';

test.each([
  ['https://api.example.com', 'https://api.example.com'],
  [' https://api.example.com/\n', 'https://api.example.com'],
  ['https://example.com:8443/weltwise/', 'https://example.com:8443/weltwise'],
])('parseApiUrl accepts %j', (value, expectedUrl) => {
  expect(parseApiUrl(value)).toBe(expectedUrl);
});

test.each([
  undefined,
  '',
  'api.example.com',
  'http://api.example.com',
  'https://',
  'https://example.com/?version=1',
])('parseApiUrl rejects %j', (value) => {
  expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must be an HTTPS base URL');
});
