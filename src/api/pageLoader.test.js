import fc from 'fast-check';
import {PROPERTY_OPTIONS} from '../../tests/support/propertyOptions';
import {extendList, hasNextPage, refreshList} from './pageLoader';

const createRows = rowCount =>
  Array.from({length: rowCount}, (_, index) => ({id: `row-${index}`}));

const createFetcher = rows => async page => ({
  items: rows.slice((page - 1) * 20, page * 20),
  totalCount: rows.length,
});

const loadPages = async (startList, fetchPage, maxRowCount = Infinity) => {
  let list = startList;
  while (hasNextPage(list) && list.items.length < maxRowCount) {
    list = await extendList(list, fetchPage);
  }
  return list;
};

it.each([
  ['removed', (rows, index) => rows.splice(index % rows.length, 1)],
  [
    'added',
    (rows, index) =>
      rows.splice(index % rows.length, 0, {id: `new-${rows.length}`}),
  ],
])(
  'ends with exactly the server’s rows when rows are %s anywhere between two pages',
  async (description, changeRows) => {
    await fc.assert(
      fc.asyncProperty(
        fc.integer({min: 1, max: 120}),
        fc.array(fc.nat(), {minLength: 1, maxLength: 30}),
        async (loadedCount, indexes) => {
          const rows = createRows(150);
          const fetchPage = createFetcher(rows);
          const list = await loadPages(
            await refreshList(undefined, fetchPage),
            fetchPage,
            loadedCount,
          );

          indexes.forEach(index => changeRows(rows, index));

          expect((await loadPages(list, fetchPage)).items).toEqual(rows);
        },
      ),
      PROPERTY_OPTIONS,
    );
  },
);

it('stops at an empty page when totalCount is too high', async () => {
  const fetchPage = async page => ({
    items: page === 1 ? createRows(20) : [],
    totalCount: 100,
  });

  const list = await extendList(
    await refreshList(undefined, fetchPage),
    fetchPage,
  );

  expect(hasNextPage(list)).toBe(false);
});
