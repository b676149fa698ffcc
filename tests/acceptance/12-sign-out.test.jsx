import {screen} from '@testing-library/react-native';
import {waitForPrefetch} from '../support/approvalSteps';
import {readStores} from '../support/readStores';
import {setUpApp} from '../support/setUpApp';
import {signOut} from '../support/signInSteps';

const app = setUpApp();

it('reopens on Server setup with no cached document', async () => {
  await app.launchSignedIn();
  await waitForPrefetch(app.platform);

  await signOut();
  await app.relaunch();

  expect(screen.getByText('Connect to your organization')).toBeOnTheScreen();
  expect(readStores(app.platform, ['encryptedStore'])).not.toMatch(
    /document|summary|box/,
  );
});
