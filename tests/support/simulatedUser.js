import {TEST_PASSWORD} from '../../dev/mock-server/testAccounts';
import {boxList} from '../../src/api/approvalsApi';
import {baseApi} from '../../src/api/baseApi';
import {sendAction} from '../../src/api/documentActionsApi';
import {pickAttachments} from '../../src/redux/draftAttachmentThunks';
import {sendDraft} from '../../src/redux/draftSendThunks';
import {createDraft, editDraft} from '../../src/redux/draftThunks';
import {selectOwnDrafts} from '../../src/redux/localDraftsSlice';
import {selectIsLocked} from '../../src/redux/lockSlice';
import {verifyPin} from '../../src/redux/lockThunks';
import {
  lockSetupFinished,
  selectSessionStatus,
} from '../../src/redux/sessionSlice';
import {signIn, signOut} from '../../src/redux/sessionThunks';
import {startRuntime} from '../../src/redux/startRuntime';
import {TEST_PIN} from './user';

export const MEMBER_ID = 'jiwoo.kim';

const PENDING_BOX = {box: 'pending'};
const TEMPLATE = {
  id: 'general',
  name: 'General proposal',
  fields: [],
  defaultApprovers: [{id: 'seojun.yoon', name: 'Seojun Yoon'}],
};
const FAULTS = {
  delay: {route: '/approvals|/attachments', delayMs: 40},
  lostResponse: {
    route: '^POST /(approvals|attachments|auth/refresh)',
    dropResponse: true,
  },
  serverError: {route: '/approvals', status: 500},
  unauthorized: {route: '/approvals', status: 401, code: 'unauthorized'},
  conflict: {route: '/approve$', status: 409, code: 'already_processed'},
};

/**
 * Drives the store as a user and an unreliable network would, without screens. Each of
 * `steps` takes an index that picks its target, and does not wait for its requests.
 */
export const createSimulatedUser = async ({server, platform}) => {
  let runtime;
  let editCount = 0;
  const runningTasks = [];
  /** The last body typed into each draft, by its unique title. */
  const typedBodies = new Map();
  const shownApprovalIds = new Set();

  const dispatch = action => runtime.store.dispatch(action);
  const getState = () => runtime.store.getState();
  const startTask = thunk => runningTasks.push(dispatch(thunk).catch(() => {}));
  const waitForTasks = () => Promise.all(runningTasks.splice(0));
  const pickItem = (items, index) =>
    items.length > 0 ? [items[index % items.length]] : [];
  const pickDraft = index => pickItem(selectOwnDrafts(getState()), index);
  const pickPending = index =>
    pickItem(boxList.selectList(getState(), PENDING_BOX)?.items ?? [], index);

  const recordShownApprovals = () =>
    Object.values(getState().api.queries)
      .flatMap(({data}) => data?.items ?? data ?? [])
      .filter(({line}) =>
        line?.some(
          step => step.approverId === MEMBER_ID && step.state === 'approved',
        ),
      )
      .forEach(({id}) => shownApprovalIds.add(id));

  const launch = async () => {
    runtime = await startRuntime(platform);
    runtime.store.subscribe(recordShownApprovals);
  };

  /** Signs in or unlocks, whichever the app asks for. */
  const reachHome = async () => {
    while (selectSessionStatus(getState()) === 'ending') {
      await new Promise(resolve => setImmediate(resolve));
    }
    if (selectSessionStatus(getState()) === 'signedOut') {
      await dispatch(signIn({userId: MEMBER_ID, password: TEST_PASSWORD}));
      await runtime.services.pinLock.setPin(TEST_PIN);
      dispatch(lockSetupFinished());
    } else if (selectIsLocked(getState())) {
      await dispatch(verifyPin(TEST_PIN)).catch(() => {});
    }
    dispatch(boxList.endpoint.initiate(PENDING_BOX));
  };

  const typeBody = ({id, title}) => {
    editCount += 1;
    dispatch(editDraft(id, {title, bodyText: `Edit ${editCount}`}));
    typedBodies.set(title, `Edit ${editCount}`);
  };

  const terminate = async () => {
    await runtime.services.flushState();
    const runningQueries = dispatch(baseApi.util.getRunningQueriesThunk());
    runtime.stop();
    await Promise.all([waitForTasks(), ...runningQueries]);
    // A query that fails after the stop starts a 60 s cache timer.
    dispatch(baseApi.util.resetApiState());
  };

  const relaunch = async () => {
    await terminate();
    await launch();
  };

  /** The drafts that the member finds after a relaunch. */
  const listStoredDrafts = async () => {
    server.clearFaults();
    await waitForTasks();
    await relaunch();
    await reachHome();
    // A revoked session shows only after a request.
    await dispatch(boxList.restart(PENDING_BOX));
    await reachHome();
    return selectOwnDrafts(getState());
  };

  const steps = {
    ...Object.fromEntries(
      Object.entries(FAULTS).map(([name, fault]) => [
        name,
        () => server.addFault(fault),
      ]),
    ),
    writeDraft: () =>
      typeBody({
        id: dispatch(createDraft(TEMPLATE)),
        title: `Draft ${typedBodies.size + 1}`,
      }),
    editDraft: index => pickDraft(index).forEach(typeBody),
    attachFile: index =>
      pickDraft(index).forEach(({id}) =>
        startTask(pickAttachments(id, 'pickFiles')),
      ),
    saveDraft: index =>
      pickDraft(index).forEach(({id}) => startTask(sendDraft(id, 'save'))),
    submitDraft: index =>
      pickDraft(index).forEach(({id}) => startTask(sendDraft(id, 'submit'))),
    approve: index =>
      pickPending(index).forEach(document =>
        startTask(sendAction({document, action: 'approve'})),
      ),
    editOnDesktop: index =>
      pickPending(index).forEach(({id}) => server.editDocument(id, {})),
    expireToken: server.expireAccessTokens,
    revokeSession: server.revokeSessions,
    waitForOneRoundTrip: () =>
      runtime.services.apiClient
        .request({path: '/discovery', isPublic: true})
        .catch(() => {}),
    waitForTasks,
    lock: () => {
      platform.appState.setState('background');
      platform.clock.shiftWallClock(301 * 1000);
      platform.appState.setState('active');
    },
    relaunch,
  };

  platform.filePicker.chooseFiles = async () => [
    {name: 'receipt.txt', bytes: Buffer.from('receipt')},
  ];
  await launch();

  return {
    typedBodies,
    shownApprovalIds,
    terminate,

    play: async sequence => {
      for (const [name, index] of sequence) {
        await reachHome();
        if (selectSessionStatus(getState()) === 'signedIn') {
          await steps[name](index);
        }
      }
    },

    listStoredDrafts,

    /** Submits every draft that is still on the phone, over a network that works again. */
    submitRemainingDrafts: async () => {
      const drafts = await listStoredDrafts();
      drafts.forEach(({id}) => startTask(sendDraft(id, 'submit')));
      await waitForTasks();
    },

    signOut: async () => {
      await reachHome();
      await dispatch(signOut());
      await waitForTasks();
    },
  };
};
