const {createOrganization} = require('../createOrganization');
const [organizationFixture] = require('../fixtures/organizations.json');
const {getMessage, listMessages} = require('./mailboxes');

let organization;

beforeEach(() => {
  organization = createOrganization(organizationFixture);
});

it('seeds no mail for the new member', () => {
  expect(listMessages(organization, 'haneul.seo')).toEqual([]);
});

it('answers 404 for a message of another member', () => {
  expect(() => getMessage(organization, 'haneul.seo', 'budget-round')).toThrow(
    expect.objectContaining({status: 404}),
  );
});

it('gives each recipient a private copy of an attachment', () => {
  const [attachment] = getMessage(
    organization,
    'jiwoo.kim',
    'budget-round',
  ).attachments;

  expect(attachment.uploaderId).toBe('jiwoo.kim');
  expect(attachment.isShared).toBeUndefined();
});

it('keeps the read state per recipient', () => {
  getMessage(organization, 'jiwoo.kim', 'power-test').read = true;

  expect(getMessage(organization, 'taemin.oh', 'power-test').read).toBe(false);
});
