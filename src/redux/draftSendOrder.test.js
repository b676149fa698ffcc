import {setUpDraftStore} from '../../tests/support/setUpDraftStore';
import {sendDraft} from './draftSendThunks';

const {app, store} = setUpDraftStore();

it('stores a draft, with its clientDraftId, before its first request', async () => {
  const draftId = await store.writeDraft();
  const {keyValueStore, transportLog} = app.platform;
  const {setItem} = keyValueStore;
  keyValueStore.setItem = async (key, value) => {
    await setItem(key, value);
    transportLog.push(`store ${key}`);
  };

  await store.dispatch(sendDraft(draftId, 'submit'));

  expect(
    transportLog.find(entry => /^store drafts|\/approvals$/.test(entry)),
  ).toBe('store drafts');
});
