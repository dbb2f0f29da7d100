const clamp = (number, count) => Math.min(Math.max(number, 1), count);

/**
 * Which view and match to show, given the page of each view and its number of matches, and one of `page`, `view` and
 * `match` or none. All count from 1. Stepping wraps round.
 */
export function choosePosition(views, wanted) {
  const before = [0];
  for (const { matchCount } of views) before.push(before.at(-1) + matchCount);
  const matchCount = before.at(-1);

  function viewOfPage() {
    const page = views.findLast((view) => view.page <= wanted.page)?.page ?? views[0].page;
    const withMatch = views.findIndex((view) => view.page === page && view.matchCount > 0);
    return withMatch >= 0 ? withMatch : views.findIndex((view) => view.page === page);
  }

  let match = null;
  let index = 0;
  if (wanted.view) index = clamp(wanted.view, views.length) - 1;
  else if (wanted.page) index = viewOfPage();
  else if (matchCount > 0) {
    match = clamp(wanted.match ?? 1, matchCount);
    index = before.findLastIndex((count) => count < match);
  }
  if (views[index].matchCount > 0) match ??= before[index] + 1;

  const wrap = (number) => (matchCount > 0 ? ((number + matchCount - 1) % matchCount) + 1 : null);
  return {
    view: index + 1,
    match,
    matchInView: match === null ? -1 : match - before[index] - 1,
    matchCount,
    nextMatch: wrap((match ?? before[index]) + 1),
    previousMatch: wrap(match === null ? before[index] : match - 1),
  };
}
