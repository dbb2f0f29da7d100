import uniqueId from 'lodash/uniqueId';
import { create } from 'zustand';

/**
 * The snackbar and the question now on screen. Kept apart from their components so that any code can raise one.
 * `floor` is the height of the open screen's bars and floating button, which the snackbar stays above.
 */
export const useNotices = create(() => ({ toast: null, question: null, floor: 0 }));

export function toast(message, action) {
  useNotices.setState({ toast: { id: uniqueId(), message, action } });
}

export function confirm(options) {
  useNotices.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed) => {
      useNotices.setState({ question: null });
      resolve(agreed);
    };
    useNotices.setState({ question: { ...options, answer } });
  });
}

export function clearNotices() {
  useNotices.getState().question?.answer(false);
  useNotices.setState({ toast: null });
}
