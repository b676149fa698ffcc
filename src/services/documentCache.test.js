import {createDocumentCache} from './documentCache';

const createDocument = (id, changes) => ({
  id: String(id),
  updatedAt: '2027-01-11T09:00:00Z',
  templateName: 'Leave',
  bodyHtml: '<p>Text</p>',
  ...changes,
});

const createCache = documentCount => {
  const entries = new Map();
  const storage = {
    read: name => entries.get(name) ?? null,
    write: jest.fn((name, value) => entries.set(name, value)),
    remove: name => entries.delete(name),
  };
  const cache = createDocumentCache(storage);
  const addDocuments = count =>
    Array.from({length: count}, (_, id) =>
      cache.writeDocument(createDocument(id)),
    );
  addDocuments(documentCount);
  storage.write.mockClear();
  return {cache, storage, entries, addDocuments};
};

it('holds the last 200 documents', () => {
  const {cache, entries} = createCache(205);

  expect([cache.readDocument('4'), cache.readDocument('5')?.id]).toEqual([
    null,
    '5',
  ]);
  expect(
    [...entries.keys()].filter(name => name.startsWith('summary/')),
  ).toHaveLength(200);
});

it('writes one document without rewriting the others', () => {
  const {cache, storage} = createCache(200);

  cache.writeDocument(createDocument('new'));

  expect(storage.write.mock.calls.map(([name]) => name)).toEqual([
    'summary/new',
    'document/new',
    'index',
  ]);
});

it('keeps a pending document while 200 newer ones arrive', () => {
  const {cache, addDocuments} = createCache(0);
  cache.writeBox('pending', {
    items: [createDocument('pending')],
    totalCount: 1,
  });
  cache.writeDocument(createDocument('pending'));

  addDocuments(200);

  expect(cache.readDocument('pending')).toEqual(createDocument('pending'));
});

it('drops the cached version of a document whose body grew past 5 MB', () => {
  const {cache} = createCache(1);

  cache.writeDocument(
    createDocument(0, {bodyHtml: '가'.repeat(2 * 1024 * 1024)}),
  );

  expect(cache.readDocument('0')).toBeNull();
});
