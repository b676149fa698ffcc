import {MAX_CACHED_BODY_BYTES} from '../config/limits';
import {selectEvictedIds} from '../utils/cacheEviction';
import {estimateByteCount} from '../utils/text';

// Leaves room for the other boxes and for opened documents when one box is long.
const MAX_BOX_ROW_COUNT = 100;

const readArray = value => (Array.isArray(value) ? value : []);

/** The document without the properties that only the detail screen needs. */
export const toSummary = ({
  bodyHtml,
  bodyText,
  fieldValues,
  fields,
  attachments,
  history,
  ...summary
}) => summary;

/**
 * The offline copy of the boxes and their documents. Each document has its own
 * keys, `summary/<id>` and `document/<id>`. `index` lists them from least to most
 * recently used as `{id, byteCount, summaryVersion, documentVersion}`.
 */
export const createDocumentCache = storage => {
  const readIndex = () =>
    new Map(
      readArray(storage.read('index'))
        .filter(entry => entry?.id)
        .map(entry => [entry.id, entry]),
    );
  const readBoxIds = box => readArray(storage.read(`box/${box}`)?.ids);

  const removeEntry = (index, id) => {
    index.delete(id);
    storage.remove(`summary/${id}`);
    storage.remove(`document/${id}`);
  };

  const updateIndex = applyChanges => {
    const index = readIndex();
    applyChanges(index);
    selectEvictedIds(
      [...index.values()],
      new Set(readBoxIds('pending')),
    ).forEach(id => removeEntry(index, id));
    storage.write('index', [...index.values()]);
  };

  // The template's name changes with the language, while updatedAt does not.
  const createVersionKey = ({updatedAt, templateName}) =>
    `${updatedAt} ${templateName}`;

  const writeSummary = (index, summary) => {
    const entry = {id: summary.id, byteCount: 0, ...index.get(summary.id)};
    if (entry.summaryVersion !== createVersionKey(summary)) {
      storage.write(`summary/${summary.id}`, summary);
    }
    index.delete(summary.id);
    index.set(summary.id, {
      ...entry,
      summaryVersion: createVersionKey(summary),
    });
  };

  return {
    /** Returns `{items, totalCount, fetchedAt}`, or null when the box was never cached. */
    readBox: box => {
      const {ids, totalCount, fetchedAt} = storage.read(`box/${box}`) ?? {};
      const items = readArray(ids)
        .map(id => storage.read(`summary/${id}`))
        .filter(summary => summary?.id);
      return items.length > 0 || totalCount === 0
        ? {items, totalCount, fetchedAt}
        : null;
    },

    writeBox: (box, {items, totalCount, fetchedAt}) => {
      const summaries = items.slice(0, MAX_BOX_ROW_COUNT);
      storage.write(`box/${box}`, {
        ids: summaries.map(({id}) => id),
        totalCount,
        fetchedAt,
      });
      updateIndex(index =>
        summaries.reverse().forEach(summary => writeSummary(index, summary)),
      );
    },

    readDocument: id => storage.read(`document/${id}`),

    writeDocument: document =>
      updateIndex(index => {
        const bodyByteCount = estimateByteCount(document.bodyHtml);
        const byteCount =
          bodyByteCount + estimateByteCount(document.bodyText ?? '');
        const isCacheable = bodyByteCount <= MAX_CACHED_BODY_BYTES;
        writeSummary(index, toSummary(document));
        if (isCacheable) {
          storage.write(`document/${document.id}`, document);
        } else {
          storage.remove(`document/${document.id}`);
        }
        Object.assign(index.get(document.id), {
          byteCount: isCacheable ? byteCount : 0,
          documentVersion: createVersionKey(document),
        });
      }),

    /** The `summaries` whose current version has not been passed to `writeDocument`. */
    filterUnfetched: summaries => {
      const index = readIndex();
      return summaries.filter(
        summary =>
          index.get(summary.id)?.documentVersion !== createVersionKey(summary),
      );
    },

    removeDocument: id => updateIndex(index => removeEntry(index, id)),
  };
};
