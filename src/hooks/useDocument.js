import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';
import {isAccessRefused} from '../api/ApiError';
import {useGetDocumentQuery} from '../api/approvalsApi';
import {readCachedDocument} from '../api/cachedDocuments';
import {useServices} from './useServices';

/** A document, from the cache until the server answers, in the shape that QueryContent takes. */
export const useDocument = documentId => {
  const {documentCache} = useServices();
  const {currentData, ...query} = useGetDocumentQuery(documentId);
  const cachedDocument = useMemo(
    () => readCachedDocument(documentCache, documentId),
    [documentCache, documentId],
  );
  // A response that equals the cached document keeps its identity, so nothing renders again.
  const document = useMemo(
    () =>
      currentData
        ? copyWithStructuralSharing(cachedDocument, currentData)
        : cachedDocument,
    [cachedDocument, currentData],
  );
  return {
    ...query,
    currentData: isAccessRefused(query.error) ? undefined : document,
  };
};
