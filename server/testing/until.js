// Taken before any test can mock the timers.
const { setTimeout } = globalThis;

/** Polls until `probe` gives something truthy, and gives that. */
export async function until(what, probe, seconds = 60) {
  const deadline = performance.now() + seconds * 1000;
  for (;;) {
    const value = await probe();
    if (value) return value;
    if (performance.now() > deadline) throw new Error(`Gave up after ${seconds} s of waiting for ${what}`);
    await new Promise((resolve) => setTimeout(resolve, 15));
  }
}
