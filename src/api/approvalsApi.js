import {toSummary} from '../services/documentCache';
import {canActOn} from '../utils/approvalRules';
import {ownChangeConfirmed} from './apiActions';
import {isAccessRefused} from './ApiError';
import {baseApi, toQueryResult} from './baseApi';
import {buildPath} from './buildPath';
import {injectPagedQuery} from './injectPagedQuery';
import {
  createPageSchema,
  documentSchema,
  documentSummarySchema,
} from './schemas';

/** The argument is `{box, query?}`. */
export const boxList = injectPagedQuery({
  name: 'listDocuments',
  schema: createPageSchema(documentSummarySchema),
  createRequest: ({box, query}) => ({
    path: '/approvals',
    params: {box, q: query},
  }),
});

const removeRow = (list, index) => {
  list.items.splice(index, 1);
  list.totalCount -= 1;
};

/** Calls `recipe(list, index, box)` for each cached list that has a row for `documentId`. */
const updateRows = (documentId, recipe) =>
  boxList.updateAll((list, {box}) => {
    const index = list.items.findIndex(item => item.id === documentId);
    if (index >= 0) {
      recipe(list, index, box);
    }
  });

/** Writes `document` to the cache, and updates its rows in the boxes. */
const storeDocument =
  document =>
  (dispatch, getState, {documentCache, tokenStore}) => {
    documentCache.writeDocument(document);
    dispatch(
      updateRows(document.id, (list, index, box) => {
        if (
          box === 'pending' &&
          !canActOn(document, tokenStore.get()?.member.id)
        ) {
          removeRow(list, index);
        } else if (list.items[index].updatedAt !== document.updatedAt) {
          list.items[index] = toSummary(document);
        }
      }),
    );
  };

/** Removes a deleted or refused document from the cache and the boxes. */
export const evictDocument =
  documentId =>
  (dispatch, getState, {documentCache}) => {
    documentCache.removeDocument(documentId);
    dispatch(updateRows(documentId, removeRow));
  };

/** Fetches a document and caches it. `options` go to `apiClient.request`. */
export const fetchDocument =
  (documentId, options) =>
  async (dispatch, getState, {apiClient}) => {
    try {
      const fetchedDocument = await apiClient.request({
        path: buildPath`/approvals/${documentId}`,
        schema: documentSchema,
        ...options,
      });
      // A slow response must not undo an action that finished after it was requested.
      const knownDocument =
        approvalsApi.endpoints.getDocument.select(documentId)(getState()).data;
      const isOutdated =
        knownDocument &&
        Date.parse(knownDocument.updatedAt) >
          Date.parse(fetchedDocument.updatedAt);
      const document = isOutdated ? knownDocument : fetchedDocument;
      dispatch(storeDocument(document));
      return document;
    } catch (error) {
      if (isAccessRefused(error)) {
        dispatch(evictDocument(documentId));
      }
      throw error;
    }
  };

const approvalsApi = baseApi
  .enhanceEndpoints({addTagTypes: ['Document']})
  .injectEndpoints({
    endpoints: builder => ({
      getDocument: builder.query({
        queryFn: (documentId, {dispatch}) =>
          toQueryResult(() => dispatch(fetchDocument(documentId))),
        providesTags: (document, error, id) => [{type: 'Document', id}],
      }),
    }),
  });

export const {useGetDocumentQuery} = approvalsApi;

export const invalidateDocument = id =>
  baseApi.util.invalidateTags([{type: 'Document', id}]);

const showDocument = document =>
  baseApi.util.upsertQueryEntries([
    {endpointName: 'getDocument', arg: document.id, value: document},
  ]);

/** Shows the document that the server returned for a write of this device. */
export const applyOwnChange = document => dispatch => {
  dispatch(showDocument(document));
  dispatch(storeDocument(document));
  dispatch(ownChangeConfirmed(document.id));
};

/** Fetches a document and shows it. After a failure its screen fetches it again and shows the error. */
export const reloadDocument = documentId => dispatch =>
  dispatch(fetchDocument(documentId)).then(
    document => dispatch(showDocument(document)),
    () => dispatch(invalidateDocument(documentId)),
  );
