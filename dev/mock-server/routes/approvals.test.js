const {setUpServer} = require('../testing/setUpServer');

const api = setUpServer();
const DRAFTER = 'minjun.park';
const [FIRST, SECOND, THIRD] = ['taemin.oh', 'jiwoo.kim', 'seojun.yoon'];
const BOXES = ['pending', 'drafted', 'completed', 'rejected'];

/** Submits the document "sample", and applies each `[memberId, action]`. */
const arrangeDocument = (actions = [], content = {}) => {
  api.server.submitDocument({
    id: 'sample',
    approverIds: [FIRST, SECOND, THIRD],
    ...content,
  });
  actions.forEach(([memberId, action]) =>
    api.server.actOnDocument({
      documentId: 'sample',
      memberId,
      action,
      comment: 'Noted',
    }),
  );
};

const sendAction = (memberId, action, body = {}) =>
  api.sendAs(memberId, `POST /approvals/sample/${action}`, body);

const listStates = ({body}) => body.line.map(step => step.state);

const listBoxIds = async (memberId, query) =>
  (await api.sendAs(memberId, `GET /approvals?${query}`)).body.items.map(
    ({id}) => id,
  );

const listHoldingBoxes = async memberId => {
  const idLists = await Promise.all(
    BOXES.map(box => listBoxIds(memberId, `box=${box}`)),
  );
  return BOXES.filter((box, index) => idLists[index].includes('sample'));
};

beforeEach(() => api.server.getOrganization().documents.clear());

describe('state rules', () => {
  it('makes the next step current after an approval', async () => {
    arrangeDocument();

    expect(listStates(await sendAction(FIRST, 'approve'))).toEqual([
      'approved',
      'current',
      'waiting',
    ]);
  });

  it('skips the remaining steps after a rejection', async () => {
    arrangeDocument([[FIRST, 'approve']]);

    const response = await sendAction(SECOND, 'reject', {comment: 'No'});

    expect(listStates(response)).toEqual(['approved', 'rejected', 'skipped']);
  });

  it('waits for every parallel step', async () => {
    arrangeDocument();
    Object.assign(api.server.getDocument('sample').line[1], {
      order: 1,
      state: 'current',
    });

    expect(listStates(await sendAction(SECOND, 'approve'))).toEqual([
      'current',
      'approved',
      'waiting',
    ]);
  });

  it.each([
    ['an approval before the turn', [], SECOND, 'approve', 403],
    ['an approval by the drafter', [], DRAFTER, 'approve', 403],
    ['a withdrawal by an approver', [], FIRST, 'withdraw', 403],
    [
      'a withdrawal after the first approval',
      [[FIRST, 'approve']],
      DRAFTER,
      'withdraw',
      409,
    ],
    [
      'an approval after a withdrawal',
      [[DRAFTER, 'withdraw']],
      FIRST,
      'approve',
      409,
    ],
  ])('refuses %s', async (name, actions, memberId, action, status) => {
    arrangeDocument(actions);

    expect(await sendAction(memberId, action)).toMatchObject({status});
  });

  it('refuses a rejection with a comment of spaces', async () => {
    arrangeDocument();

    expect(await sendAction(FIRST, 'reject', {comment: '  '})).toMatchObject({
      status: 422,
    });
  });

  it('reports already_processed before document_changed', async () => {
    arrangeDocument([[FIRST, 'approve']]);

    const {body} = await sendAction(FIRST, 'approve', {
      contentVersion: 'outdated',
    });

    expect(body.code).toBe('already_processed');
  });

  it('hides a saved draft from its approvers', async () => {
    arrangeDocument([], {action: 'save'});

    expect(await api.sendAs(FIRST, 'GET /approvals/sample')).toMatchObject({
      status: 403,
    });
  });

  it('refuses to delete a submitted document', async () => {
    arrangeDocument();

    expect(await api.sendAs(DRAFTER, 'DELETE /approvals/sample')).toMatchObject(
      {status: 409},
    );
  });
});

describe('boxes', () => {
  const ACTIONS = {
    submitted: [],
    'approved once': [[FIRST, 'approve']],
    approved: [FIRST, SECOND, THIRD].map(memberId => [memberId, 'approve']),
    rejected: [
      [FIRST, 'approve'],
      [SECOND, 'reject'],
    ],
    withdrawn: [[DRAFTER, 'withdraw']],
  };

  it.each([
    ['submitted', FIRST, ['pending']],
    ['submitted', SECOND, []],
    ['approved once', FIRST, ['completed']],
    ['approved once', DRAFTER, ['drafted']],
    ['approved', DRAFTER, ['drafted', 'completed']],
    ['rejected', DRAFTER, ['drafted', 'rejected']],
    ['rejected', FIRST, ['rejected']],
    ['rejected', THIRD, []],
    ['withdrawn', FIRST, []],
  ])(
    'lists a document that was %s for %s in %j',
    async (state, memberId, boxes) => {
      arrangeDocument(ACTIONS[state]);

      expect(await listHoldingBoxes(memberId)).toEqual(boxes);
    },
  );

  it('orders pending by urgency, then by time, then by id', async () => {
    [
      {id: 'tie-b', time: 2000},
      {id: 'tie-a', time: 2000},
      {id: 'newest', time: 3000},
      {id: 'urgent', time: 1000, urgent: true},
    ].forEach(content => api.server.submitDocument(content));

    expect(await listBoxIds(SECOND, 'box=pending')).toEqual([
      'urgent',
      'newest',
      'tie-a',
      'tie-b',
    ]);
  });

  it.each(['BADGE', '박민준', '-1970-'])(
    'finds a document by %s',
    async query => {
      arrangeDocument([], {title: 'New badge', time: 1000});
      arrangeDocument([], {id: 'other', drafterId: 'seoyeon.lee'});

      expect(
        await listBoxIds(FIRST, `box=pending&q=${encodeURIComponent(query)}`),
      ).toEqual(['sample']);
    },
  );
});
