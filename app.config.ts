import type { ConfigContext } from 'expo/config';

/** Adds the server address to the static configuration in app.json. */
export default function createConfig({ config }: ConfigContext): ConfigContext['config'] {
  const apiUrl = process.env.API_URL?.replace(/\/+$/, '');
  if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
    throw new Error(`API_URL must be an https URL in a release build, received ${apiUrl}`);
  }
  return { ...config, extra: { ...config.extra, apiUrl } };
}
