const {randomUUID} = require('node:crypto');
const {
  getResult,
  listRules,
  OPTIONAL_MODULES_OFF,
  setUpCheck,
} = require('./testing/setUpCheck');

const check = setUpCheck();
const DRAFT_ROUTE = 'POST /approvals$';

const changeStatus = (route, status, newStatus) =>
  check.changeResponse(route, status, () => ({status: newStatus}));

// Each entry breaks the server in the one way that its rule must detect.
const DEFECTS = [
  [
    'attachment-name',
    'a name decoded as Latin-1',
    () =>
      check.changeBody('POST /attachments', ({name}) => ({
        name: Buffer.from(name).toString('latin1'),
      })),
  ],
  [
    'attachment-bytes',
    'a file converted to text',
    () =>
      check.changeResponse('GET /attachments', 200, ({body}) => ({
        body: Buffer.from(body.toString()),
      })),
  ],
  [
    'save',
    'a lost body text',
    () => check.changeBody(DRAFT_ROUTE, () => ({bodyText: ''})),
  ],
  [
    'body-escaping',
    'text used as HTML',
    () => check.changeBody(DRAFT_ROUTE, ({bodyText}) => ({bodyHtml: bodyText})),
  ],
  [
    'delete-draft',
    'a draft that stays',
    () =>
      check.intercept('DELETE /approvals/(?!dojang-check)', () => ({
        status: 204,
        headers: {'cache-control': 'no-store'},
      })),
  ],
  [
    'self-approval',
    'a drafter who may approve',
    () => changeStatus(DRAFT_ROUTE, 422, 200),
  ],
  [
    'submit',
    'a document missing from pending',
    () => check.changeBody('box=pending', () => ({items: [], totalCount: 0})),
  ],
  [
    'duplicate-draft',
    'a second document for one clientDraftId',
    () =>
      check.intercept(DRAFT_ROUTE, ({body}, forward) =>
        forward({body: {...body, clientDraftId: randomUUID()}}),
      ),
  ],
  [
    'idempotency-key',
    'an ignored key',
    () =>
      check.intercept(DRAFT_ROUTE, ({headers}, forward) =>
        forward({headers: {...headers, 'idempotency-key': randomUUID()}}),
      ),
  ],
  [
    'events',
    'a missing event',
    () => check.changeBody('GET /events', () => ({items: []})),
  ],
  [
    'outsider-read',
    'a readable document',
    () => changeStatus('GET /approvals/', 403, 200),
  ],
  [
    'outsider-attachment',
    'a readable file',
    () => changeStatus('GET /attachments/', 403, 200),
  ],
  [
    'outsider-approve',
    'an accepted approval',
    () => changeStatus('/approve', 403, 200),
  ],
  [
    'content-version',
    'the wrong conflict code',
    () =>
      check.changeResponse('/approve', 409, ({body}) => ({
        body: {...body, code: 'already_processed'},
      })),
  ],
  [
    'approve',
    'a status that stays after the last step',
    () => check.changeBody('/approve', () => ({status: 'in_progress'})),
  ],
  [
    'second-action',
    'a rejection after approval',
    () => changeStatus('/reject', 409, 200),
  ],
  [
    'reject-comment',
    'an accepted empty comment',
    () => changeStatus('/reject', 422, 200),
  ],
  [
    'reject',
    'a lost comment',
    () =>
      check.changeBody('/reject', ({line}) => ({
        line: line.map(({comment, ...step}) => step),
      })),
  ],
  [
    'withdraw',
    'a step that stays current',
    () =>
      check.changeBody('/withdraw', ({line}) => ({
        line: line.map(step => ({...step, state: 'current'})),
      })),
  ],
];

// Less data means fewer read requests in each run.
beforeEach(() => {
  check.server.updateSettings({modules: OPTIONAL_MODULES_OFF});
  check.server.getOrganization().documents.clear();
});

it.each(DEFECTS)(
  'fails %s for %s',
  async (ruleId, description, breakServer) => {
    breakServer();

    expect(listRules(await check.runWithWrites(), 'fail')).toEqual([ruleId]);
  },
);

it('creates nothing without --write', async () => {
  await check.runWithWrites({shouldWrite: false});

  expect(check.server.getOrganization().documents.size).toBe(0);
});

it('leaves no document in progress', async () => {
  await check.runWithWrites();

  const documents = [...check.server.getOrganization().documents.values()];
  expect(documents.map(({status}) => status)).toEqual([
    'approved',
    'rejected',
    'withdrawn',
  ]);
});

it('fills in the required fields of the template that --template names', async () => {
  const report = await check.runWithWrites({templateId: 'expense'});

  expect(listRules(report, 'fail')).toEqual([]);
  expect(
    [...check.server.getOrganization().documents.values()][0].templateId,
  ).toBe('expense');
});

it('lists the template ids when --template names none of them', async () => {
  const report = await check.runWithWrites({templateId: 'travel'});

  expect(getResult(report, 'save').findings[0].actual).toContain('"trip"');
});
