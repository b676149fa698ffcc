import fc from 'fast-check';
import {KEYS_OF_NO_USER, listStoredKeys} from '../support/readStores';
import {setUpApp} from '../support/setUpApp';
import {createSimulatedUser, MEMBER_ID} from '../support/simulatedUser';

const SEQUENCE_COUNT = 12;
const STEP_COUNT = 80;
const STEP_WEIGHTS = {
  writeDraft: 4,
  editDraft: 3,
  attachFile: 1,
  saveDraft: 2,
  submitDraft: 5,
  approve: 4,
  editOnDesktop: 1,
  waitForOneRoundTrip: 5,
  waitForTasks: 2,
  delay: 2,
  lostResponse: 3,
  serverError: 1,
  unauthorized: 1,
  conflict: 1,
  expireToken: 1,
  revokeSession: 1,
  lock: 1,
  relaunch: 2,
};

const anyStep = fc.tuple(
  fc.constantFrom(
    ...Object.entries(STEP_WEIGHTS).flatMap(([name, weight]) =>
      Array(weight).fill(name),
    ),
  ),
  fc.nat(20),
);
const sequences = fc.sample(
  fc.array(anyStep, {minLength: STEP_COUNT, maxLength: STEP_COUNT}),
  {seed: 20270111, numRuns: SEQUENCE_COUNT, unbiased: true},
);

const app = setUpApp();

const listServerDrafts = () =>
  [...app.server.getOrganization().documents.values()].filter(({title}) =>
    /^Draft \d+$/.test(title),
  );

describe.each(sequences.map((sequence, index) => [index + 1, sequence]))(
  'random sequence %i',
  (number, sequence) => {
    let user;

    beforeEach(async () => {
      await app.storeSession(MEMBER_ID);
      user = await createSimulatedUser(app);
      await user.play(sequence);
    });

    afterEach(() => user.terminate());

    it('makes exactly one document of each draft', async () => {
      await user.submitRemainingDrafts();

      const titles = listServerDrafts().map(({title}) => title);

      expect(titles.sort()).toEqual([...user.typedBodies.keys()].sort());
    });

    it('keeps the last edit of every draft, on the phone or on the server', async () => {
      const copies = [
        ...(await user.listStoredDrafts()),
        ...listServerDrafts(),
      ].map(({title, bodyText}) => [title, bodyText]);

      expect(copies).toEqual(expect.arrayContaining([...user.typedBodies]));
    });

    it('shows no approval that the server did not record', () => {
      const isRecorded = id =>
        app.server
          .getDocument(id)
          .line.some(
            step => step.approverId === MEMBER_ID && step.state === 'approved',
          );

      expect([...user.shownApprovalIds].filter(id => !isRecorded(id))).toEqual(
        [],
      );
    });

    it('leaves nothing after Sign out', async () => {
      await user.signOut();

      expect(listStoredKeys(app.platform).sort()).toEqual(
        [...KEYS_OF_NO_USER].sort(),
      );
    });
  },
);
