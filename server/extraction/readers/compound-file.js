import CFB from 'cfb';

/** Opens a DOC, XLS or PPT, and gives a function that finds a stream at its top level by name. */
export function openCompound(bytes) {
  const file = CFB.read(bytes, { type: 'buffer' });
  return (name) => {
    const content = CFB.find(file, `/${name}`)?.content;
    return content && Buffer.from(content);
  };
}
