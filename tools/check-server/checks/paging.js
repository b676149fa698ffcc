const {assertBody, assertEqual} = require('../Violation');

const SMALL_PAGE_SIZE = 2;

const listIds = items => items.map(item => item.id);

/** Compares small pages with `firstPage`, the response to the default page and size. */
const checkPaging = (
  {api, report},
  {operationId},
  {session, parameters},
  firstPage,
) =>
  report.checkRule('paging', async () => {
    const {items, size, totalCount} = firstPage.body;
    assertBody(firstPage, {page: 1});
    assertEqual(
      firstPage,
      `the number of distinct ids for totalCount ${totalCount}`,
      {
        expected: Math.min(size, totalCount),
        actual: new Set(listIds(items)).size,
      },
    );
    const pageAfterEnd = Math.ceil(totalCount / SMALL_PAGE_SIZE) + 1;
    for (const page of new Set([1, 2, pageAfterEnd])) {
      const response = await api.callOperation(operationId, {
        session,
        parameters: {...parameters, page, size: SMALL_PAGE_SIZE},
      });
      assertBody(response, {page, size: SMALL_PAGE_SIZE, totalCount});
      assertEqual(response, 'the ids of items', {
        expected: listIds(items).slice(
          (page - 1) * SMALL_PAGE_SIZE,
          page * SMALL_PAGE_SIZE,
        ),
        actual: listIds(response.body.items),
      });
    }
  });

module.exports = {checkPaging};
