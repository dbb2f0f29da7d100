import { useCallback, useEffect, useRef } from 'react';
import { PagedList } from '../../components/ui';
import { Hit } from './Hit';
import { remember } from './remember';
import { hitHref } from './searchParams';

const HIT_HEIGHT = 120;

// The next search's hits then fill the rows on screen, which is quicker than building new ones.
const byPosition = (hit, index) => String(index);

export function HitList({ search, results, ...list }) {
  const latest = useRef(null);
  const words = results.firstPage?.correctedQuery ?? search.q;

  // Read when a hit is opened, so that the rows on screen need not be redrawn as the search changes.
  useEffect(() => {
    latest.current = { search, words };
  });

  const open = useCallback((hit) => {
    remember(latest.current.search);
    return hitHref(hit, latest.current.words);
  }, []);
  const renderHit = useCallback((hit) => <Hit hit={hit} onOpen={open} />, [open]);

  return (
    <PagedList
      query={results}
      subject={JSON.stringify(search)}
      keyOf={byPosition}
      rowHeight={HIT_HEIGHT}
      renderItem={renderHit}
      {...list}
    />
  );
}
