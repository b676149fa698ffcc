import * as v from 'valibot';
import {baseApi, toQueryResult} from './baseApi';
import {
  createListSchema,
  formFieldSchema,
  memberSchema,
  optionalArray,
  optionalText,
} from './schemas';

const CACHE_NAME = 'templates';

const templateSchema = v.object({
  id: v.string(),
  name: v.string(),
  category: optionalText,
  fields: v.array(formFieldSchema),
  defaultApprovers: optionalArray(memberSchema),
});

export const fetchTemplatesInLanguage = (apiClient, language) =>
  apiClient.request({
    path: '/templates',
    headers: {'Accept-Language': language},
    schema: createListSchema(templateSchema),
  });

/** Fetches the templates in the app's language, and caches them for offline use. */
export const fetchTemplates = async ({
  apiClient,
  cacheStorage,
  getLanguage,
}) => {
  const templates = await fetchTemplatesInLanguage(apiClient, getLanguage());
  cacheStorage.write(CACHE_NAME, templates);
  return templates;
};

/** Returns undefined when the cache holds no readable templates. */
export const readCachedTemplates = cacheStorage => {
  const templates = cacheStorage.read(CACHE_NAME);
  return v.is(v.array(templateSchema), templates) ? templates : undefined;
};

const templatesApi = baseApi
  .enhanceEndpoints({addTagTypes: ['Templates']})
  .injectEndpoints({
    endpoints: builder => ({
      // The argument is the language, so that one language's list never shows in another.
      listTemplates: builder.query({
        queryFn: (language, {extra}) =>
          toQueryResult(() => fetchTemplates(extra)),
        providesTags: ['Templates'],
      }),
    }),
  });

export const {useListTemplatesQuery} = templatesApi;

export const invalidateTemplates = () =>
  baseApi.util.invalidateTags(['Templates']);
