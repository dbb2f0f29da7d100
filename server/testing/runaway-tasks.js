// Readers that misbehave, for the sandbox's tests.

export function hang() {
  for (;;);
}

export function hoard() {
  for (const kept = []; ;) kept.push(Buffer.alloc(2 ** 22, 1));
}

export const echo = (input) => input;
