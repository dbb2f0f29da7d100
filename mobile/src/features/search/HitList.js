import { useCallback, useEffect, useRef } from 'react';
import { PagedList } from '../../components/ui';
import { Hit } from './Hit';
import { remember } from './remember';
import { hitHref } from './searchParams';

// A screenful comes first, so that it is drawn at once; the rest follows.
const FIRST_HITS = 5;

export function HitList({ search, results, ...list }) {
  const scroller = useRef(null);
  const latest = useRef(null);
  const words = results.firstPage?.correctedQuery ?? search.q;
  const asked = JSON.stringify(search);

  // Read when a hit is opened, so that the rows on screen need not be redrawn as the search changes.
  useEffect(() => {
    latest.current = { search, words };
  });
  useEffect(() => {
    scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [asked]);

  const open = useCallback((hit) => {
    remember(latest.current.search);
    return hitHref(hit, latest.current.words);
  }, []);
  const renderHit = useCallback((hit) => <Hit hit={hit} onOpen={open} />, [open]);

  return (
    <PagedList // A new list starts with a screenful again, where the old one would redraw every row that it had.
      key={results.items[0]?.id}
      ref={scroller}
      query={results}
      renderItem={renderHit}
      initialNumToRender={FIRST_HITS}
      {...list}
    />
  );
}
