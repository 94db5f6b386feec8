/** Passwords and tokens are sent to this address, so a release build accepts only HTTPS. */
export function parseApiUrl(value: string | undefined): string {
  if (!value?.startsWith("https://")) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// URL, received ${JSON.stringify(value)}`,
    );
  }
  return value;
}
