import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '../../../../domain/limits';
import { useFacets, useSearch } from '../../api/search';
import { Screen, SearchBox, Stack } from '../../components/ui';
import { useExactParams } from '../../navigation/useExactParams';
import { space } from '../../theme';
import { FilterBar } from './FilterBar';
import { remember } from './remember';
import { Results } from './Results';
import { SaveSearchDialog } from './SaveSearchDialog';
import { isBlank, searchFrom } from './searchParams';
import { TipsDialog } from './Tips';

const change = (changes) => router.setParams(changes);

export function SearchScreen() {
  const { t } = useTranslation('search');
  const search = searchFrom(useExactParams());
  const results = useSearch(search);
  const facets = useFacets(search);
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);

  const actions = [
    !isBlank(search) && {
      label: t('saveSearch'),
      icon: 'bookmark-plus-outline',
      writes: true,
      onPress: () => setDialog('save'),
    },
    { label: t('tips.title'), icon: 'help-circle-outline', onPress: () => setDialog('tips') },
  ];
  const toolbar = (
    <Stack gap={space.xs}>
      <View role="search">
        <SearchBox
          label={t('box')}
          value={search.q ?? ''}
          maxLength={LIMITS.query}
          autoFocus={!search.q}
          onSearch={(q) => change({ q: q || undefined, asTyped: undefined })}
          onSubmit={(q) => remember({ ...search, q })}
        />
      </View>
      <FilterBar search={search} facets={facets} onChange={change} />
    </Stack>
  );

  return (
    <Screen title={t('title')} back="/documents" actions={actions} toolbar={toolbar} scroll={false}>
      <Results search={search} results={results} facets={facets} onChange={change} />
      {dialog === 'save' && <SaveSearchDialog search={search} onClose={close} />}
      {dialog === 'tips' && <TipsDialog onClose={close} />}
    </Screen>
  );
}
