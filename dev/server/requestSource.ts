const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOOPBACK_HOST_PATTERN = /^(localhost|127\.0\.0\.1|\[::1\]):\d+$/;

interface RequestSource {
  remoteAddress?: string;
  host?: string;
  origin?: string;
}

/**
 * True for a request from this server's own page on this machine. `host` is checked because DNS
 * rebinding gives another site's page a loopback address and an `origin` that matches its `host`.
 */
export function isLocalPageRequest({
  remoteAddress = '',
  host = '',
  origin,
}: RequestSource): boolean {
  return (
    LOOPBACK_ADDRESSES.includes(remoteAddress) &&
    LOOPBACK_HOST_PATTERN.test(host) &&
    origin === `http://${host}`
  );
}
