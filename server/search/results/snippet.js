import { PAGE_BREAK } from '../prepare-text.js';

const LENGTH = 200;
const LEAD = 50;
const LONGEST_WORD = 30;
const MOST_LESSER_HITS = 5;

const tidy = (text) => text.replace(/\s{2,}|[^\S ]/g, ' ').replaceAll('\ufffe', '');

/** The text from `start` to `end` as `{ text, hit }` parts. */
export function markedParts(text, spans, start = 0, end = text.length) {
  const parts = [];
  let from = start;
  const addUpTo = (to, hit) => {
    if (to > from) parts.push({ text: tidy(text.slice(from, to)), hit });
    from = to;
  };
  for (const span of spans) {
    if (span.start < start || span.start >= end) continue;
    addUpTo(span.start, false);
    addUpTo(Math.min(span.end, end), true);
  }
  addUpTo(end, false);
  return parts;
}

/** The first and last of the spans that fit in a snippet and hold the most of the query, closest together. */
function bestStretch(text, spans) {
  let best = { score: -1 };
  const weights = [];
  for (let first = 0; first < spans.length; first++) {
    weights.length = 0;
    let score = 0;
    for (let last = first; last < spans.length; last++) {
      const { clause, weight, start, end } = spans[last];
      if (last > first && end - spans[first].start > LENGTH - LEAD) break;
      if (last > first && text.slice(spans[last - 1].end, start).includes(PAGE_BREAK)) break;
      if (weight <= weights[clause]) continue;
      score += weight - (weights[clause] ?? 0);
      weights[clause] = weight;
      const closeness = last === first ? 0 : 0.1 / (end - spans[first].start);
      if (score + closeness > best.score) best = { score: score + closeness, start: spans[first].start, end };
    }
  }
  return best;
}

/** With one clause, the first passage that has the word as it was typed is as good as any. */
export const hasSnippetOfOneClause = (spans, position) =>
  spans.some(({ weight, end }, index) => (weight === 1 || index >= MOST_LESSER_HITS) && end + LENGTH < position);

const splitsCharacter = (text, index) => text.codePointAt(index - 1) > 0xffff;

function startOfWordFrom(text, index, limit) {
  const offset = text.slice(index, Math.min(limit, index + LONGEST_WORD)).search(/\s/);
  return offset >= 0 ? index + offset + 1 : index + splitsCharacter(text, index);
}

function endOfWordBefore(text, index, limit) {
  const from = Math.max(limit, index - LONGEST_WORD);
  const offset = text.slice(from, index + 1).search(/\s\S*$/);
  return offset >= 0 ? from + offset : index - splitsCharacter(text, index);
}

/** The best passage of a text, or its opening if there are no spans. It never leaves its page, counted here from 0. */
export function snippetOf(text, spans) {
  const opening = Math.max(0, text.search(/\S/));
  const stretch = spans.length > 0 ? bestStretch(text, spans) : { start: opening, end: opening };
  const pageStart = text.lastIndexOf(PAGE_BREAK, stretch.start) + 1;
  const nextBreak = text.indexOf(PAGE_BREAK, stretch.start);
  const pageEnd = nextBreak < 0 ? text.length : nextBreak;

  const earliest = Math.min(stretch.start - LEAD, pageEnd - LENGTH);
  const start = earliest <= pageStart ? pageStart : startOfWordFrom(text, earliest, stretch.start);
  const latest = Math.max(start + LENGTH, Math.min(stretch.end, start + 2 * LENGTH));
  const end = latest >= pageEnd ? pageEnd : endOfWordBefore(text, latest, stretch.end);

  const passage = text.slice(start, end);
  return {
    parts: markedParts(text, spans, end - passage.trimStart().length, start + passage.trimEnd().length),
    cut: { start: start > pageStart, end: end < pageEnd },
    pageOffset: pageStart === 0 ? 0 : text.slice(0, pageStart).split(PAGE_BREAK).length - 1,
  };
}
