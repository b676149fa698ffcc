import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  readCachedTemplates,
  useListTemplatesQuery,
} from '../../../api/templatesApi';
import {useServices} from '../../../hooks/useServices';

/** The templates query, with `templates` from the cache until the server answers. */
export const useTemplates = () => {
  const {i18n} = useTranslation();
  const {cacheStorage} = useServices();
  const query = useListTemplatesQuery(i18n.language);
  const [cachedTemplates] = useState(() => readCachedTemplates(cacheStorage));
  return {...query, templates: query.currentData ?? cachedTemplates};
};
