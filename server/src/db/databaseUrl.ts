const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', '[::1]'];

/**
 * Without TLS, MySQL 8 takes a password only encrypted with its RSA key, which mysql2 does not
 * fetch by default because the network could substitute it. A loopback connection has no such
 * network. Any other host needs `ssl` or `serverPublicKey` in the URL.
 */
export function allowLoopbackKeyRetrieval(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (!url.password || !LOOPBACK_HOSTS.includes(url.hostname)) return databaseUrl;
  if (!url.searchParams.has('allowPublicKeyRetrieval')) {
    url.searchParams.set('allowPublicKeyRetrieval', 'true');
  }
  return url.href;
}
