const ADDRESS = /^(?:(https?):\/\/)?([\p{L}\d._-]+|\[[\da-f:]+\])(:\d{1,5})?(?:[/?#].*)?$/iu;
const ON_OFFICE_NETWORK =
  /^(localhost$|127\.[\d.]+$|10\.[\d.]+$|192\.168\.[\d.]+$|172\.(1[6-9]|2\d|3[01])\.[\d.]+$)|\.local$/;

/** The server's origin from an address as typed or pasted, or null. Only a private address defaults to plain HTTP. */
export function parseServerAddress(typed = '') {
  const [, scheme, host, port = ''] = typed.trim().toLowerCase().match(ADDRESS) ?? [];
  if (!host) return null;
  return `${scheme ?? (ON_OFFICE_NETWORK.test(host) ? 'http' : 'https')}://${host}${port}`;
}

/** Where to go after signing in: only ever a path of this app, whatever the link said. */
export const safeReturnPath = (next) => (typeof next === 'string' && /^\/(?![/\\\s])/.test(next) ? next : '/');
