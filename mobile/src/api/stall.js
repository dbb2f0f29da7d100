import { probeServer } from './connection';
import { ApiError } from './errors';

const STALL = 20_000;

/** Runs `transfer({ signal, moved })`, which may take any time as long as it calls `moved` every 20 seconds. */
export async function untilStalled(transfer, controller = new AbortController()) {
  let timer;
  let stalled = false;
  let finished = false;

  function moved() {
    clearTimeout(timer);
    if (finished) return;
    timer = setTimeout(() => {
      stalled = true;
      controller.abort();
    }, STALL);
  }

  moved();
  try {
    return await transfer({ signal: controller.signal, moved });
  } catch (error) {
    if (!stalled) throw error;
    probeServer();
    throw new ApiError({ code: 'timeout' });
  } finally {
    finished = true;
    clearTimeout(timer);
  }
}
