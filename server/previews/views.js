// A document as views: pages, or parts of a long page that a phone can show at once. A view keeps its text apart from
// its markup, so that words are found across formatting and no character of a document ever becomes markup.

const VIEW_CHARACTERS = 30_000;
const INLINE = new Set(['strong', 'em', 'u', 's', 'sup', 'sub']);
const CELLS = new Set(['td', 'th']);

export function createViews() {
  const views = [];
  const openTags = [];
  let view;
  let size;

  function begin(page, pageName = null) {
    if (view && !view.isClosed) for (const { tag } of openTags.toReversed()) view.pieces.push(`</${tag}>`);
    views.push((view = { page, pageName, text: '', pieces: openTags.map(({ html }) => html) }));
    size = 0;
  }
  const continueIfFull = () => size > VIEW_CHARACTERS && begin(view.page, view.pageName);

  function markup(html) {
    view.pieces.push(html);
    size += Math.min(html.length, 10);
  }

  function text(characters) {
    view.pieces.push({ start: view.text.length, end: view.text.length + characters.length });
    view.text += characters;
    size += characters.length;
  }

  /** `tag` and `attributes` are ours, never a document's. `header` is markup that each part of a split element repeats. */
  function open(tag, attributes = '', header = '') {
    if (!INLINE.has(tag) && !CELLS.has(tag)) continueIfFull();
    openTags.push({ tag, html: `<${tag}${attributes}>${header}` });
    markup(openTags.at(-1).html);
  }

  function close() {
    const { tag } = openTags.pop();
    markup(`</${tag}>`);
    if (!INLINE.has(tag)) view.text += '\n';
  }

  /** Plain text of any length, in an element that keeps its lines. */
  function lines(tag, characters) {
    if (!characters.trim()) return;
    open(tag, ' class="lines"');
    for (const [run] of characters.matchAll(/[^]{1,2000}(?:\s|$)|[^]{1,2000}/gu)) {
      continueIfFull();
      text(run);
    }
    close();
  }

  /** Ends a page with the text that belongs to it from outside its body, whatever elements the page ends inside. */
  function aside(characters) {
    const interrupted = openTags.slice();
    while (openTags.length > 0) close();
    lines('aside', characters);
    openTags.push(...interrupted);
    view.isClosed = true;
  }

  function lineBreak() {
    markup('<br>');
    view.text += '\n';
  }

  return { views, begin, markup, text, open, close, lines, aside, lineBreak };
}
