const DEFAULT_DEV_SERVER_PORT = '8080';

interface BuildSettings {
  isDevelopment: boolean;
  /** LARDERLY_API_URL when the bundle was built. */
  configuredUrl?: string;
  /** PORT when Metro was started. */
  devServerPort?: string;
  /** The URI of any image asset; in development, Metro serves it. */
  assetUri: string;
}

export function resolveApiBaseUrl({
  isDevelopment,
  configuredUrl,
  devServerPort = DEFAULT_DEV_SERVER_PORT,
  assetUri,
}: BuildSettings): string {
  if (!isDevelopment && !configuredUrl?.startsWith('https://')) {
    throw new Error(
      `LARDERLY_API_URL must start with https:// in a release build, got ${configuredUrl}`,
    );
  }
  if (configuredUrl) {
    return configuredUrl.replace(/\/+$/, '');
  }
  const metroHost = /^https?:\/\/([^:/]+)/.exec(assetUri)?.[1] ?? 'localhost';
  return `http://${metroHost}:${devServerPort}`;
}
