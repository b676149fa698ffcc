const {setUpBrowser} = require('./setUpBrowser');

const preview = setUpBrowser();
const FILE_NAME = '출장보고서(최종).hwp';
const FILE_BYTES = Buffer.from('trip report');
const TITLE = 'Report on the Daegu fair';

const signIn = async userId => {
  const phone = await preview.openPhone();
  await phone.signIn(userId);
  return phone;
};

const submit = async phone => {
  await phone.tap('Submit');
  await phone.waitForText('Submit this document?');
  await phone.tap('Submit');
  await phone.getControl('Withdraw').waitFor();
};

const draftWithAttachment = async phone => {
  await phone.tap('New draft');
  await phone.tap(/^General proposal/);
  await phone.fill('Title', TITLE);
  await phone.tap('Choose approvers');
  await phone.tap(/^Taemin Oh/, 'checkbox');
  await phone.fill('Search by name or department', 'Jiwoo Kim');
  await phone.tap(/^Jiwoo Kim/, 'checkbox');
  await phone.tap(/^Done/);
  await phone.tap('Add attachment');
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tap('Choose files'),
  ]);
  await chooser.setFiles({
    name: FILE_NAME,
    mimeType: 'application/x-hwp',
    buffer: FILE_BYTES,
  });
  await phone.waitForText(FILE_NAME);
  await submit(phone);
};

const reject = async phone => {
  await phone.tap(new RegExp(`^${TITLE},`));
  await phone.tap('Reject');
  await phone.fill('Comment for Haneul Seo', 'Add the visitor count');
  await phone.tap('Reject');
  await phone.getControl(/^(Next document|Back to the box)/).waitFor();
  await phone.tap('Back');
};

const redraft = async phone => {
  await phone.tap('Re-draft');
  await phone.waitForText('Rejected by Taemin Oh');
  await phone.fill('Body', '320 visitors');
  await submit(phone);
};

const approve = async phone => {
  await phone.tap(new RegExp(`^${TITLE},`));
  await phone.tap('Approve');
  await phone.waitForText('Approve this document?');
  await phone.tap('Approve');
  await phone.getControl(/^(Next document|Back to the box)/).waitFor();
};

it('takes a document with an attachment through a rejection, a re-draft and two approvals', async () => {
  const phones = await Promise.all(
    ['haneul.seo', 'taemin.oh', 'jiwoo.kim'].map(signIn),
  );
  const [drafter, teamLead, director] = phones;

  await draftWithAttachment(drafter);
  await reject(teamLead);
  await redraft(drafter);
  await approve(teamLead);
  await approve(director);
  await drafter.getControl('Re-draft').waitFor();

  const {documents, attachments} = preview.server.getOrganization();
  const [original, copy] = [...documents.values()].filter(
    ({title}) => title === TITLE,
  );
  expect(original.status).toBe('rejected');
  expect(copy).toMatchObject({status: 'approved', bodyText: '320 visitors'});
  expect(attachments.get(copy.attachmentIds[0])).toMatchObject({
    name: FILE_NAME,
    bytes: FILE_BYTES,
  });
  expect(phones.flatMap(phone => phone.consoleErrors)).toEqual([]);
}, 120000);
