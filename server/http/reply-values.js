// How replies spell a cursor and an instant. Apart from the schemas, so that a read lane's thread need not load zod.

export const encodeCursor = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');

export const toInstant = (milliseconds) => (milliseconds == null ? null : new Date(milliseconds).toISOString());
