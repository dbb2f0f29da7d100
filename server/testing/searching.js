import { indexText } from '../search/indexing.js';
import { prepareText } from '../search/prepare-text.js';
import { searchReply } from '../search/schemas.js';

/** The route sends text, which the server's own check of replies passes over. */
export async function search(person, q, options) {
  const reply = await person.get('/search', { q, ...options });
  searchReply.parse(reply);
  return reply;
}

export const titlesOf = ({ items }) => items.map((hit) => hit.title);
export const titlesFound = async (person, q, options) => titlesOf(await search(person, q, options));
export const markedIn = (parts) => parts.filter((part) => part.hit).map((part) => part.text);

/** A document whose text is indexed without a file to read, for tests that need hundreds. */
export async function addText(office, title, text, fields, person = office.admin) {
  const document = await person.document(title, fields);
  await office.context.db.write((trx) => indexText(trx, document.id, prepareText([text])));
  return document;
}
