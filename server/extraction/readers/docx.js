import { openPackage } from './office-package.js';
import { readSections } from './office-xml.js';

/** Pages are as Word last laid them out. A note, comment or chart goes on the page that points to it. */
export function read(bytes) {
  const file = openPackage(bytes);
  const links = file.linksOf(file.mainPart);
  const linked = (...types) => links.filter((link) => types.includes(link.type));

  const extras = new Map(file.annexesOf(file.mainPart).map((link) => [link.id, file.annexText(link)]));
  for (const { part } of linked('footnotes', 'endnotes', 'comments')) {
    for (const { note, text } of readSections(file.xmlOf(part))) extras.set(note, (extras.get(note) ?? '') + text);
  }
  function take(link) {
    const text = extras.get(link) ?? '';
    extras.delete(link);
    return text;
  }

  const sections = readSections(file.xmlOf(file.mainPart)).map((section) => ({
    ...section,
    extras: section.links.map(take),
  }));
  sections[0].extras.push(...new Set(linked('header', 'footer').map(file.annexText)), [...extras.values()].join('\n'));
  return { pages: sections.map((section) => [section.text, ...section.extras].join('\n')), sections, file };
}
