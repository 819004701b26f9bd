const HTTPS_BASE_URL_PATTERN = /^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/i;

/** Validates the value of `EXPO_PUBLIC_API_URL` and returns it without a trailing slash. */
export function parseApiUrl(value: string | undefined): string {
  const apiUrl = value?.trim() ?? '';
  if (!HTTPS_BASE_URL_PATTERN.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an HTTPS base URL, got ${JSON.stringify(value)}`);
  }
  return apiUrl.replace(/\/+$/, '');
}
