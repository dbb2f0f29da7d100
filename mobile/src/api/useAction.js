import { useRef, useState } from 'react';
import { i18n } from '../i18n';
import { confirm, toast } from '../notices';
import { reportCrash } from '../platform/crashReports';
import { requireOnline } from './connection';
import { ApiError, errorMessage, isTransient } from './errors';
import { refreshData } from './queryClient';

const resolve = (option, ...args) => (typeof option === 'function' ? option(...args) : option);

/** A write that is not a form. `run` never rejects: it resolves to the result, or to undefined if nothing was done. */
export function useAction(perform, options = {}) {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  function showFailure(error, args) {
    if (options.onError?.(error, ...args) === true) return;
    if (!(error instanceof ApiError)) reportCrash(error);
    toast(errorMessage(error), isTransient(error) && { label: i18n.t('retry'), onPress: () => attempt(args) });
  }

  async function attempt(args) {
    if (running.current) return undefined;
    running.current = true;
    setBusy(true);
    try {
      const result = await perform(...args);
      const message = resolve(options.success, result, ...args);
      if (message) toast(message);
      options.onSuccess?.(result, ...args);
      await refreshData();
      return result;
    } catch (error) {
      showFailure(error, args);
      // A refusal usually means that the screen was out of date.
      if (!isTransient(error)) refreshData();
      return undefined;
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  async function run(...args) {
    if (running.current || !requireOnline()) return undefined;
    const question = resolve(options.confirm, ...args);
    if (question && !(await confirm(question))) return undefined;
    return attempt(args);
  }

  return { run, busy };
}
