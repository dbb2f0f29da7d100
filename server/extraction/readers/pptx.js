import { openPackage } from './office-package.js';
import { readXmlText } from './office-xml.js';

/** The fixed text of a slide's layout and master. It shows on many slides, and counts for the first of them. */
function templateText(file, slidePart, seen) {
  const linked = (part, type) => part && file.linksOf(part).find((link) => link.type === type)?.part;
  const layout = linked(slidePart, 'slideLayout');
  const unseen = [layout, linked(layout, 'slideMaster')].filter((part) => part && !seen.has(part));
  for (const part of unseen) seen.add(part);
  // A placeholder's text is a prompt, such as "Click to add title", which no slide shows.
  const shapes = unseen.flatMap((part) => file.xmlOf(part).split(/(?=<(?:\w+:)?sp[\s>])/));
  return shapes.filter((shape) => !/<(\w+:)?ph[\s/>]/.test(shape)).map(readXmlText);
}

export function read(bytes) {
  const file = openPackage(bytes);
  const seenTemplates = new Set();
  const pages = file
    .listedParts(file.mainPart, 'sldId')
    .filter(Boolean)
    .map((part) => {
      const comments = file.linksOf(part).filter((link) => link.type === 'comments');
      const texts = [{ part }, ...comments].map(file.annexText);
      return [...texts, ...templateText(file, part, seenTemplates)].join('\n');
    });
  return { pages };
}
