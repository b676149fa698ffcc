import * as v from 'valibot';
import {documentSchema, documentSummarySchema} from './schemas';

// A damaged value can still be valid JSON, so the cache is read like a response.

const cachedBoxSchema = v.object({
  items: v.array(documentSummarySchema),
  totalCount: v.number(),
  fetchedAt: v.number(),
});

const parseCachedValue = (schema, value) =>
  v.parse(v.fallback(v.optional(schema), undefined), value);

/** Returns undefined when the cache has no usable copy. */
export const readCachedBox = (documentCache, box) =>
  parseCachedValue(cachedBoxSchema, documentCache.readBox(box));

export const readCachedDocument = (documentCache, documentId) =>
  parseCachedValue(documentSchema, documentCache.readDocument(documentId));
