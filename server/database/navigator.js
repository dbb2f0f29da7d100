// Node has this from version 21 on. Without it pg loads all of fetch, in every thread, just to learn what it runs on.
globalThis.navigator ??= { userAgent: 'Node.js/20' };
