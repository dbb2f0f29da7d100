/** A number as people type it: "1 200", "87,5", "90%". Null when blank, and NaN when it is not a number or could be two. */
export function parseNumber(text) {
  const bare = text.replace(/[\s%]/g, '');
  if (bare === '') return null;
  // "1,200" is 1200 in English and 1.2 in Russian.
  if (/^-?[1-9]\d{0,2},\d{3}$/.test(bare)) return NaN;
  return /^-?(\d+[.,]?\d*|[.,]\d+)$/.test(bare) ? Number(bare.replace(',', '.')) : NaN;
}
