import debounce from 'lodash/debounce';
import { useCallback, useEffect, useImperativeHandle, useMemo, useState } from 'react';
import { preloadSearch } from '../../api/search';
import { Results } from './Results';
import { searchFrom } from './searchParams';

const ADDRESS_LAG = 200;

const wordsOf = (q) => ({ q: q || undefined, asTyped: undefined });

/**
 * The results of `search`, or of the words given to `ref.type` since. A change of address redraws every navigator,
 * which takes longer than finding and drawing the hits, so those words reach `onChange` a moment later, or at `ref.settle`.
 * That must come before the tap that leaves: in the same event, the browser's history would keep the earlier words.
 */
export function TypedResults({ ref, search, facets, onChange }) {
  const [typed, setTyped] = useState(null);
  const report = useMemo(
    () =>
      debounce((words) => {
        onChange(words);
        setTyped(null);
      }, ADDRESS_LAG),
    [onChange],
  );
  useEffect(() => report.cancel, [report]);

  useImperativeHandle(ref, () => ({
    preload: (q) => preloadSearch(searchFrom({ ...search, ...wordsOf(q) })),
    type(q) {
      const words = wordsOf(q);
      setTyped(words);
      report(words);
    },
    settle: report.flush,
  }));

  const change = useCallback(
    (changes) => {
      report.flush();
      onChange(changes);
    },
    [report, onChange],
  );

  return <Results search={searchFrom({ ...search, ...typed })} facets={facets} onChange={change} />;
}
