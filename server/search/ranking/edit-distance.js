/** The fewest insertions, deletions, replacements and swaps of neighbours between two words, or `most` + 1 if more. */
export function editDistance(a, b, most, i = 0, j = 0) {
  let [atA, atB] = [i, j];
  while (atA < a.length && atB < b.length && a.charCodeAt(atA) === b.charCodeAt(atB)) [atA, atB] = [atA + 1, atB + 1];
  const [restOfA, restOfB] = [a.length - atA, b.length - atB];
  if (restOfA === 0 || restOfB === 0) return Math.min(restOfA + restOfB, most + 1);
  if (most === 0 || Math.abs(restOfA - restOfB) > most) return most + 1;

  const after = (skipA, skipB) => 1 + editDistance(a, b, most - 1, atA + skipA, atB + skipB);
  const isSwap = a[atA] === b[atB + 1] && a[atA + 1] === b[atB];
  return Math.min(after(1, 1), after(1, 0), after(0, 1), isSwap ? after(2, 2) : Infinity);
}
