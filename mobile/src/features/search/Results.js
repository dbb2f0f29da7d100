import { useTranslation } from 'react-i18next';
import { useSearch } from '../../api/search';
import { HitList } from './HitList';
import { ResultsHeader } from './ResultsHeader';
import { hasFilters, isBlank, without } from './searchParams';
import { SearchStart } from './SearchStart';

function nothingFound(t, search, reply, onChange) {
  if (isBlank(search)) {
    return {
      icon: 'file-search-outline',
      title: t('nothingYet'),
      action: { label: t('openDocuments'), href: '/documents' },
    };
  }
  const [best] = reply?.dropFilters ?? [];
  const nothing = { icon: 'magnify-close', title: t('nothingFound') };
  if (!best) return { ...nothing, message: t(hasFilters(search) ? 'nothingEvenUnfiltered' : 'tryOtherWords') };
  return {
    ...nothing,
    message: t('foundWithout', { count: best.count, filter: t(`without.${best.filter}`) }),
    action: {
      label: t(`drop.${best.filter}`),
      icon: 'filter-off-outline',
      onPress: () => onChange(without(best.filter)),
    },
  };
}

export function Results({ search, facets, tools, onChange }) {
  const { t } = useTranslation('search');
  const results = useSearch(search);
  const reply = results.firstPage;

  const header = isBlank(search) ? (
    <SearchStart onChange={onChange} hasDocuments={results.items.length > 0} />
  ) : (
    reply && <ResultsHeader search={search} reply={reply} facets={facets} tools={tools} onChange={onChange} />
  );

  return <HitList search={search} results={results} header={header} empty={nothingFound(t, search, reply, onChange)} />;
}
