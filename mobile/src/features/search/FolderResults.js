import pickBy from 'lodash/pickBy';
import { useTranslation } from 'react-i18next';
import { router } from 'expo-router';
import { Button } from '../../components/ui';
import { Results } from './Results';

/** What the search box of a folder finds. Anything beyond the words continues on the Search screen. */
export function FolderResults({ q, folderId }) {
  const { t } = useTranslation('search');
  const search = pickBy({ q, folder: folderId });
  const refine = (changes) => router.push({ pathname: '/search', params: pickBy({ ...search, ...changes }) });
  const tools = <Button variant="text" label={t('filters.title')} icon="filter-variant" onPress={() => refine({})} />;
  return <Results search={search} tools={tools} onChange={refine} />;
}
