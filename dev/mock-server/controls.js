const {createOrganization} = require('./createOrganization');
const {actOnDocument, recordChange} = require('./domain/documentActions');
const {storeDocument} = require('./domain/drafts');
const organizationFixtures = require('./fixtures/organizations.json');
const {createBoardControls} = require('./moduleControls/board');
const {createCalendarControls} = require('./moduleControls/calendar');
const {createDirectoryControls} = require('./moduleControls/directory');
const {createDraftControls} = require('./moduleControls/drafts');
const {createMailControls} = require('./moduleControls/mail');

const MINUTE_MS = 60 * 1000;

/**
 * What tests, benchmarks and the preview panel can tell the server to do.
 * Controls that change an organization change the first one, HANUL.
 */
const createControls = (state, applyServedKey) => {
  const getOrganization = () => state.organizations[0];
  const controls = {
    ...createBoardControls(getOrganization),
    ...createCalendarControls(getOrganization),
    ...createDirectoryControls(getOrganization),
    ...createDraftControls(getOrganization),
    ...createMailControls(getOrganization),

    reset: () => {
      Object.assign(state, {
        organizations: organizationFixtures.map(createOrganization),
        requests: [],
        faults: [],
        latencyMs: 0,
        advertisedKeyNames: ['A', 'B'],
        twoFactorCode: null,
      });
      controls.serveKey('A');
    },

    getStatus: () => {
      const {policy, modules} = getOrganization().settings;
      return {
        policy,
        modules,
        latencyMs: state.latencyMs,
        servedKeyName: state.servedKeyName,
        twoFactorCode: state.twoFactorCode,
      };
    },

    getServedKey: () => {
      const {pin, isTrusted} = state.keys[state.servedKeyName];
      return {pin, isTrusted};
    },

    /** `keyName` is A, B, C or selfSigned. Open TLS connections are closed. */
    serveKey: keyName => {
      state.servedKeyName = keyName;
      applyServedKey(state.keys[keyName]);
    },

    advertiseKeys: keyNames => {
      state.advertisedKeyNames = keyNames;
    },

    /** Merges `policy` and `modules`, and replaces any other setting. */
    updateSettings: ({policy, modules, ...otherSettings}) => {
      const {settings} = getOrganization();
      Object.assign(settings, otherSettings);
      Object.assign(settings.policy, policy);
      Object.assign(settings.modules, modules);
    },

    setLatency: latencyMs => {
      state.latencyMs = latencyMs;
    },

    /**
     * Affects the next `count` requests whose "METHOD /path" matches the regular expression `route`:
     * - `delayMs` or `holdRequestUntil` (a promise) postpones the handler
     * - `status`, with optional `code`, `body` and `headers`, answers in its stead
     * - `disconnect` closes the connection before the handler, `dropResponse` after it
     * - `holdResponseUntil` (a promise) postpones only the response
     * - `rewriteBody(body)` replaces the JSON response after contract validation
     */
    addFault: fault => {
      state.faults.push({count: 1, ...fault});
    },

    clearFaults: () => {
      state.faults = [];
    },

    expireAccessTokens: () => getOrganization().accessTokens.clear(),

    revokeSessions: () => {
      getOrganization().accessTokens.clear();
      getOrganization().refreshTokens.clear();
    },

    /** Acts as another device would: `{documentId, memberId, action, comment?}`. */
    actOnDocument: request => {
      actOnDocument(getOrganization(), request);
    },

    /** Edits as the desktop groupware would. `fieldValues` are merged. */
    editDocument: (documentId, {fieldValues, ...changes}) => {
      const document = getOrganization().documents.get(documentId);
      Object.assign(document, changes, {
        fieldValues: {...document.fieldValues, ...fieldValues},
        revision: document.revision + 1,
      });
      recordChange(getOrganization(), document, {
        action: 'edited',
        memberId: document.drafterId,
      });
    },

    /** Submits a document and returns its id. `content` overrides any default. */
    submitDocument: content =>
      storeDocument(getOrganization(), {
        action: 'submit',
        templateId: 'general',
        drafterId: 'minjun.park',
        approverIds: ['jiwoo.kim'],
        title: {ko: '전산실 정기 점검 계획', en: 'Server room inspection plan'},
        bodyText: {
          ko: '토요일 오전에 점검합니다.',
          en: 'The inspection is on Saturday morning.',
        },
        ...content,
      }).id,

    /** Submits "Request 1" (the newest) to "Request `count`", with ids `request-1` and so on. */
    submitDocuments: ({count, ...content}) => {
      const startTime = Date.now();
      for (let number = 1; number <= count; number += 1) {
        controls.submitDocument({
          id: `request-${number}`,
          title: `Request ${number}`,
          time: startTime - number * MINUTE_MS,
          ...content,
        });
      }
    },
  };
  return controls;
};

module.exports = {createControls};
