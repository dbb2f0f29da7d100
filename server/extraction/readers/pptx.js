import { openPackage } from './office-package.js';

export function read(bytes) {
  const file = openPackage(bytes);
  const pages = file
    .listedParts(file.mainPart, 'sldId')
    .filter(Boolean)
    .map((part) => {
      const comments = file.linksOf(part).filter((link) => link.type === 'comments');
      return [{ part }, ...comments].map(file.annexText).join('\n');
    });
  return { pages };
}
