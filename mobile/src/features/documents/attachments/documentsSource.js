import { useDocumentsById } from '../../../api/documents';
import { useSearch } from '../../../api/search';
import { i18n } from '../../../i18n';
import { placeOf } from '../places';

export const documentsSource = {
  useSearch: (q, params) => useSearch({ q, ...params }),
  useChosen: useDocumentsById,
  labelOf: (document) => document.title,
  detailOf: (hit) => `${i18n.t(`documents:types.${hit.type ?? 'paper'}`)} · ${placeOf(hit)}`,
};
