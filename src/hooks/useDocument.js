import {useMemo} from 'react';
import {isAccessRefused} from '../api/ApiError';
import {useGetDocumentQuery} from '../api/approvalsApi';
import {useServices} from './useServices';

/** A document, from the cache until the server answers, in the shape that QueryContent takes. */
export const useDocument = documentId => {
  const {documentCache} = useServices();
  const {currentData, ...query} = useGetDocumentQuery(documentId);
  const isLoaded = currentData !== undefined;
  const cachedDocument = useMemo(
    () => (isLoaded ? null : documentCache.readDocument(documentId)),
    [isLoaded, documentCache, documentId],
  );
  return {
    ...query,
    currentData: isAccessRefused(query.error)
      ? undefined
      : (currentData ?? cachedDocument ?? undefined),
  };
};
