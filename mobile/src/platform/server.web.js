export const ASKS_FOR_SERVER = false;
export const SESSION_HEADERS = { 'X-Session-Store': 'cookie' };

export const serverUrl = () => window.location.origin;

// The server keeps the refresh token in an HttpOnly cookie, out of any script's reach.
export const refreshTokenStore = { read: async () => undefined, write: async () => {}, clear: async () => {} };
