import { useNavigation } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '../../../../domain/limits';
import { useFacets } from '../../api/search';
import { Screen, SearchBox, Stack } from '../../components/ui';
import { useExactParams } from '../../navigation/useExactParams';
import { space } from '../../theme';
import { FilterBar } from './FilterBar';
import { remember } from './remember';
import { SaveSearchDialog } from './SaveSearchDialog';
import { isBlank, searchFrom } from './searchParams';
import { TipsDialog } from './Tips';
import { TypedResults } from './TypedResults';

export function SearchScreen() {
  const { t } = useTranslation('search');
  const search = searchFrom(useExactParams());
  const { setParams: change } = useNavigation();
  const results = useRef(null);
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
          onPause={(q) => results.current.preload(q)}
          onSearch={(q) => results.current.type(q)}
          onBlur={() => results.current?.settle()}
          onSubmit={(q) => remember({ ...search, q })}
        />
      </View>
      <FilterBar search={search} facets={facets} onChange={change} />
    </Stack>
  );

  return (
    <Screen title={t('title')} back="/documents" actions={actions} toolbar={toolbar} scroll={false}>
      <TypedResults ref={results} search={search} facets={facets} onChange={change} />
      {dialog === 'save' && <SaveSearchDialog search={search} onClose={close} />}
      {dialog === 'tips' && <TipsDialog onClose={close} />}
    </Screen>
  );
}
