/** Unique enough to tell requests and devices apart, but no secret. Hermes, and browsers on plain HTTP, lack `randomUUID`. */
export const randomKey = () =>
  [Date.now(), Math.random(), Math.random()].map((part) => part.toString(36).replace('0.', '')).join('-');
