import { useEffect } from 'react';
import { Modal } from 'react-native';

/** Covers the app, keeps the keyboard's focus inside, and closes on Escape. */
export function Overlay({ label, onClose, children }) {
  // Otherwise it would stay up over the screen that the browser's Back reveals.
  useEffect(() => {
    window.addEventListener('popstate', onClose);
    return () => window.removeEventListener('popstate', onClose);
  }, [onClose]);

  return (
    <Modal transparent visible role="dialog" aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
