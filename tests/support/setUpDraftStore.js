import {TEST_PASSWORD} from '../../dev/mock-server/testAccounts';
import {fetchDocument} from '../../src/api/approvalsApi';
import {fetchTemplates} from '../../src/api/templatesApi';
import {pickAttachments} from '../../src/redux/draftAttachmentThunks';
import {createDraft, editDraft} from '../../src/redux/draftThunks';
import {selectDraft, selectOwnDrafts} from '../../src/redux/localDraftsSlice';
import {signIn} from '../../src/redux/sessionThunks';
import {startRuntime} from '../../src/redux/startRuntime';
import {DRAFTER_ID} from './drafting';
import {setUpApp} from './setUpApp';

const EXPENSE_VALUES = {
  amount: '45,000',
  account: 'Printing',
  paymentDate: '2027-01-15',
};

/** Like `setUpApp`, but each test gets the store of DRAFTER_ID with no screen, to drive the draft thunks. */
export const setUpDraftStore = () => {
  let runtime;
  afterEach(() => runtime.stop());
  const app = setUpApp();

  const store = {
    dispatch: action => runtime.store.dispatch(action),
    select: (selector, ...rest) => selector(runtime.store.getState(), ...rest),
    getDraft: draftId => store.select(selectDraft, draftId),
    listDrafts: () => store.select(selectOwnDrafts),
    flush: () => runtime.services.flushState(),
    fetchDocument: documentId => store.dispatch(fetchDocument(documentId)),
    fetchTemplate: async templateId =>
      (await fetchTemplates(runtime.services)).find(
        ({id}) => id === templateId,
      ),
    signIn: userId => store.dispatch(signIn({userId, password: TEST_PASSWORD})),

    relaunch: async () => {
      await store.flush();
      runtime.stop();
      runtime = await startRuntime(app.platform);
    },

    /** Writes a valid expense report, and resolves to the draft's id. */
    writeDraft: async (title = 'Posters') => {
      const template = await store.fetchTemplate('expense');
      const draftId = store.dispatch(createDraft(template));
      store.dispatch(editDraft(draftId, {title, fieldValues: EXPENSE_VALUES}));
      return draftId;
    },

    attach: (draftId, files) => {
      app.platform.filePicker.chooseFiles = async () => files;
      return store.dispatch(pickAttachments(draftId, 'pickFiles'));
    },

    listFilePaths: () => [...app.platform.fileSystem.entries.keys()],
  };

  beforeEach(async () => {
    await app.storeSession(DRAFTER_ID);
    runtime = await startRuntime(app.platform);
  });

  return {app, store};
};
