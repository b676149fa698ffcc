const {setUpServer} = require('./testing/setUpServer');

const api = setUpServer();

describe('contract validation', () => {
  it.each([
    ['GET /approvals?box=archive', undefined, 'box'],
    ['GET /approvals?box=pending&size=101', undefined, 'size'],
    ['GET /members?sort=name', undefined, 'sort'],
    ['POST /approvals/ups/approve', {comment: '가'.repeat(501)}, 'comment'],
  ])('refuses %s and names the field', async (route, body, fieldKey) => {
    expect(await api.sendAs('jiwoo.kim', route, body)).toMatchObject({
      status: 422,
      body: {fieldErrors: {[fieldKey]: expect.any(String)}},
    });
  });

  it('counts the length of a comment in code points', async () => {
    const body = {comment: '👍'.repeat(500)};

    expect(
      await api.sendAs('jiwoo.kim', 'POST /approvals/ups/approve', body),
    ).toMatchObject({
      status: 200,
    });
  });

  it('answers 500 instead of a response that breaks the contract', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    api.server.getDocument('ups').status = 'on_hold';

    expect(await api.sendAs('jiwoo.kim', 'GET /approvals/ups')).toMatchObject({
      status: 500,
    });
  });
});

describe('Idempotency-Key', () => {
  const sendApproval = async (userId, body = {}, key = 'shared') =>
    api.sendRequest('POST /approvals/ups/approve', {
      session: await api.signIn(userId),
      headers: {'Idempotency-Key': key},
      body,
    });

  it('is required on a write', async () => {
    expect(await sendApproval('jiwoo.kim', {}, '')).toMatchObject({
      status: 422,
    });
  });

  it('gives concurrent duplicates the same response', async () => {
    const responses = await Promise.all([
      sendApproval('jiwoo.kim'),
      sendApproval('jiwoo.kim'),
    ]);

    expect(responses).toEqual([
      {status: 200, body: responses[1].body},
      responses[0],
    ]);
  });

  it("does not replay another member's response", async () => {
    await sendApproval('jiwoo.kim');

    expect(await sendApproval('haneul.seo')).toMatchObject({status: 403});
  });

  it('does not replay an error', async () => {
    await sendApproval('jiwoo.kim', {contentVersion: 'outdated'});

    expect(await sendApproval('jiwoo.kim')).toMatchObject({status: 200});
  });
});

it('refuses an upload over the limit', async () => {
  api.server.updateSettings({
    limits: {maxAttachmentCount: 1, maxAttachmentBytes: 3},
  });
  const form = new FormData();
  form.set('name', 'note.txt');
  form.set('file', new Blob(['1234']));

  expect(
    await api.sendAs('jiwoo.kim', 'POST /attachments', form),
  ).toMatchObject({status: 413});
});

describe('events', () => {
  it('answers a long poll with the events of its member alone', async () => {
    const poll = api.sendAs('haneul.seo', 'GET /events?after=0');

    api.server.submitDocument({id: 'other'});
    api.server.submitDocument({id: 'own', approverIds: ['haneul.seo']});

    expect((await poll).body.items).toEqual([{type: 'approval', id: 'own'}]);
  });

  it.each(['99', '-1', 'text'])(
    'answers 410 for the unknown cursor %s',
    async cursor => {
      expect(
        await api.sendAs('haneul.seo', `GET /events?after=${cursor}`),
      ).toMatchObject({status: 410});
    },
  );
});
