import pLimit from 'p-limit';
import { LIMITS, READING_LIMITS } from '../../domain/limits.js';
import { Problem } from '../errors.js';
import { createSandbox } from '../extraction/sandbox/sandbox.js';
import { Unreadable } from '../extraction/unreadable.js';

const TASK = new URL('render.js', import.meta.url);
const RENDERERS = 2;

/** Sandboxes of their own, so that a queue of uploads never delays a preview. */
export function createRenderers() {
  const all = Array.from({ length: RENDERERS }, () => createSandbox({ seconds: LIMITS.previewSeconds }));
  const idle = [...all];
  const inTurn = pLimit(RENDERERS);

  async function renderNow(request) {
    // The one used last has the document in memory.
    const sandbox = idle.pop();
    try {
      return await sandbox.run(TASK, 'renderPreview', request);
    } catch (error) {
      throw error instanceof Unreadable && error.problem !== 'server_error'
        ? new Problem(`preview_${error.problem}`, READING_LIMITS)
        : error;
    } finally {
      idle.push(sandbox);
    }
  }

  return {
    render(request) {
      if (inTurn.pendingCount >= LIMITS.previewsAtOnce)
        throw new Problem('too_many_previews', { limit: LIMITS.previewsAtOnce });
      return inTurn(renderNow, request);
    },
    close: () => all.forEach((sandbox) => sandbox.close()),
  };
}
