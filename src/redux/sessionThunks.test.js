import {waitForRequestCount} from '../../tests/support/approvalSteps';
import {setUpApp} from '../../tests/support/setUpApp';
import {selectEndReason} from './sessionSlice';
import {endSession} from './sessionThunks';
import {startRuntime} from './startRuntime';

let runtime;
afterEach(() => runtime.stop());
const app = setUpApp();

beforeEach(async () => {
  await app.storeSession('jiwoo.kim', {hasBiometrics: true});
  runtime = await startRuntime(app.platform);
});

describe('endSession', () => {
  const endCurrentSession = () =>
    runtime.store.dispatch(endSession('forgotPin'));

  it('deletes the biometric key', async () => {
    await endCurrentSession();

    expect(app.platform.biometrics.entries.has('key')).toBe(false);
  });

  it('deletes the copies that a picker left', async () => {
    const {filePicker, fileSystem} = app.platform;
    filePicker.chooseFiles = async () => [
      {name: 'payslip.pdf', bytes: Buffer.from('payslip')},
    ];
    await filePicker.pickFiles();

    await endCurrentSession();

    expect([...fileSystem.entries.keys()]).toEqual([]);
  });

  it('cancels a request in progress', async () => {
    const releaseResponse = app.holdResponses('GET /approvals/ups');
    const result = runtime.services.apiClient
      .request({path: '/approvals/ups'})
      .catch(error => error);
    await waitForRequestCount(app.server, 'GET /approvals/ups', 1);

    await endCurrentSession();
    releaseResponse();

    expect((await result).code).toBe('cancelled');
  });
});

describe('restoreSession', () => {
  it('ends a session that was terminated between its last wrong PIN and the wipe', async () => {
    for (let attempt = 0; attempt < 5; attempt += 1) {
      await runtime.services.pinLock.verifyPin('000001');
    }
    runtime.stop();

    runtime = await startRuntime(app.platform);

    expect(selectEndReason(runtime.store.getState())).toBe('pinAttempts');
    expect(app.platform.secureStore.entries.has('session')).toBe(false);
  });
});
