// A view as a page that stands alone: it runs nothing and fetches nothing.

const THEMES = {
  light: { page: '#f3f2f1', paper: '#ffffff', panel: '#f7f6f5', text: '#201f1e', soft: '#605e5c', line: '#d9d7d5' },
  dark: { page: '#0f1115', paper: '#171a1f', panel: '#1b1f26', text: '#f3f2f1', soft: '#c8c6c4', line: '#3a3e45' },
};

// With no script to scroll, the page snaps to its current match for a moment after loading.
const styles = ({ page, paper, panel, text, soft, line }) => `
  @keyframes reveal { from, to { scroll-snap-type: both mandatory } }
  html, body { height: 100%; margin: 0; overflow: hidden }
  main { height: 100%; overflow: auto; animation: reveal 1s; background: ${page}; color: ${text}; font: 15px/1.5 system-ui, sans-serif }
  article { box-sizing: border-box; max-width: 900px; min-height: 100%; margin: auto; padding: 16px; background: ${paper}; overflow-wrap: break-word }
  article:has(> .grid), article:has(> figure) { padding: 0 }
  article:has(> .grid) { max-width: none; width: max-content; min-width: 100% }
  h1 { font-size: 22px } h2 { font-size: 18px } h3, h4, h5, h6 { font-size: 16px }
  img { max-width: 100% }
  figure { position: relative; margin: 0; background: white }
  figure img { display: block; width: 100% }
  table { border-collapse: collapse; margin: 8px 0 }
  td, th { border: 1px solid ${line}; padding: 4px 8px; vertical-align: top; text-align: start }
  td p { margin: 0 }
  .grid { margin: 0; font-size: 13px }
  .grid td { max-width: 320px; white-space: pre-wrap }
  .grid th { position: sticky; top: 0; left: 0; background: ${panel}; color: ${soft}; font-weight: 400; text-align: center }
  .grid tr:first-child th { z-index: 1 }
  .grid tr + tr th { top: auto }
  .grid .number { text-align: end; white-space: nowrap }
  .lines { white-space: pre-wrap; unicode-bidi: plaintext }
  aside { max-width: 868px; margin-top: 16px; padding: 12px 16px; border-top: 1px solid ${line}; background: ${panel}; color: ${soft}; font-size: 13px }
  mark { border-radius: 2px; background: #ffe066; color: #201f1e }
  mark.current { display: inline-block; background: #ffab40; outline: 2px solid #c75000; scroll-snap-align: center }
  figure mark { position: absolute; margin: -1px; padding: 1px; mix-blend-mode: multiply }`;

const escape = (text) =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`).replaceAll('\ufffe', '');
const markTag = (isCurrent, style = '') => `<mark${isCurrent ? ' class="current"' : ''}${style}>`;

/** `matches` are ranges of the view's text, in order, and `current` is an index into them. */
export function markedText({ text, pieces }, matches, current) {
  let next = 0;
  function markRange({ start, end }) {
    let html = '';
    while (matches[next]?.end <= start) next++;
    for (let index = next; matches[index]?.start < end; index++) {
      const [from, to] = [Math.max(start, matches[index].start), Math.min(end, matches[index].end)];
      html += `${escape(text.slice(start, from))}${markTag(index === current)}${escape(text.slice(from, to))}</mark>`;
      start = to;
    }
    return html + escape(text.slice(start, end));
  }
  return pieces.map((piece) => (typeof piece === 'string' ? piece : markRange(piece))).join('');
}

/** Matches that have no box on the picture (read by OCR, or in a form field) are marked in their lines below it. */
export function markedPicture({ url, aspect, boxes }, { text }, matches, current) {
  const percent = (fraction) => `${(100 * fraction).toFixed(2)}%`;
  const place = ({ left, top, right, bottom }) =>
    ` style="left:${percent(left)};top:${percent(top)};width:${percent(right - left)};height:${percent(bottom - top)}"`;
  const marks = boxes.flatMap((ofMatch, index) =>
    ofMatch.map((box) => `${markTag(index === current, place(box))}</mark>`),
  );
  const figure = `<figure${aspect ? ` style="aspect-ratio:${aspect}"` : ''}><img alt="" src="${url}">${marks.join('')}</figure>`;

  const unboxed = matches.slice(boxes.length);
  if (unboxed.length === 0) return figure;
  const rest = { start: text.lastIndexOf('\n', unboxed[0].start) + 1, end: text.length };
  return `${figure}<aside class="lines">${markedText({ text, pieces: [rest] }, unboxed, current - boxes.length)}</aside>`;
}

export const htmlPage = (content, theme) => `<!doctype html><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1"><meta name="color-scheme" content="${theme}">
<style>${styles(THEMES[theme])}</style><main tabindex="0"><article>${content}</article></main>`;
