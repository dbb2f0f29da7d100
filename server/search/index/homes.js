// GIN cannot skip to a range of keys, but it intersects two tokens far faster than it lists one. So on PostgreSQL a
// row of FREQUENCIES also names its document's home: the ACL that it started under. A document that moves keeps its home.

const MOST_HOMES = 8;
const MOST_COVERED = 0.05;

/** The few homes that hold all that is readable, or null if they would leave out too little. */
export function homesOf({ readable, count, documents }) {
  if (count === 0 || count > MOST_COVERED * readable.length) return null;
  const { home } = documents.columns;
  const codes = new Set();
  for (let number = readable.indexOf(1); number >= 0; number = readable.indexOf(1, number + 1)) {
    if (codes.add(home[number]).size > MOST_HOMES) return null;
  }
  const isHome = new Uint8Array(documents.dictionaries.home.values.length);
  for (const code of codes) isHome[code] = 1;
  let covered = 0;
  for (let number = 0; number < readable.length; number++) covered += isHome[home[number]];
  if (covered > MOST_COVERED * readable.length) return null;
  return Array.from(codes, (code) => documents.dictionaries.home.values[code]);
}
