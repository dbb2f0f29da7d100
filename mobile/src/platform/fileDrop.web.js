import { useEffect, useEffectEvent, useState } from 'react';

const carriesFiles = (event) => event.dataTransfer?.types.includes('Files');

/** The dropped files, shaped as the picker gives them. A dropped folder has no bytes to send, so it is marked. */
function droppedFiles({ items }) {
  return [...items]
    .filter(({ kind }) => kind === 'file')
    .map((item) => {
      const file = item.getAsFile();
      return { file, name: file.name, size: file.size, isFolder: Boolean(item.webkitGetAsEntry()?.isDirectory) };
    });
}

/** Makes the view given `ref` take dropped files. Of nested views the innermost takes them. */
export function useFileDrop(onFiles, enabled = true) {
  const [element, ref] = useState(null);
  const [hovering, setHovering] = useState(false);
  const take = useEffectEvent(onFiles);

  useEffect(() => {
    if (!element || !enabled) return undefined;
    const listening = new AbortController();
    const listen = (name, handle, options) =>
      element.addEventListener(name, handle, { signal: listening.signal, ...options });

    function claim(event) {
      const isOurs = carriesFiles(event) && !event.defaultPrevented;
      if (isOurs) event.preventDefault();
      return isOurs;
    }

    listen('dragover', (event) => setHovering(claim(event)));
    listen('dragleave', (event) => element.contains(event.relatedTarget) || setHovering(false));
    listen('drop', (event) => {
      setHovering(false);
      if (claim(event)) take(droppedFiles(event.dataTransfer));
    });
    return () => listening.abort();
  }, [element, enabled]);

  return { ref, hovering };
}
