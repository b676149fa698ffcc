const {EventEmitter} = require('node:events');
const {loadAttachments} = require('./domain/attachments');
const {seedBoards} = require('./domain/boards');
const {seedMailboxes} = require('./domain/mailboxes');
const {seedDocuments} = require('./domain/seedDocuments');
const departments = require('./fixtures/departments.json');
const members = require('./fixtures/members.json');
const templates = require('./fixtures/templates.json');

const copyJson = value => JSON.parse(JSON.stringify(value));

/** Builds the mutable state of one organization from its entry in organizations.json. */
const createOrganization = fixture => {
  const departmentNames = new Map(departments.map(({id, name}) => [id, name]));
  const organization = {
    settings: {apiVersion: '1.0', basePath: '', ...copyJson(fixture)},
    departments: copyJson(departments),
    members: new Map(
      members.map(member => [
        member.id,
        {...member, deptName: departmentNames.get(member.deptId)},
      ]),
    ),
    templates: copyJson(templates),
    attachments: loadAttachments(),
    documents: new Map(),
    documentSequence: 0,
    mailboxes: new Map(),
    boards: new Map(),
    failedSignInCounts: new Map(),
    challenges: new Map(),
    accessTokens: new Map(),
    refreshTokens: new Map(),
    idempotentResponses: new Map(),
    events: [],
    eventEmitter: new EventEmitter().setMaxListeners(0),
  };
  seedDocuments(organization);
  seedMailboxes(organization);
  seedBoards(organization);
  organization.events = [];
  return organization;
};

module.exports = {createOrganization};
