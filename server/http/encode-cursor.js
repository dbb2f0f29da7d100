// Apart from paging.js, so that a search thread need not load zod.
export const encodeCursor = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');
