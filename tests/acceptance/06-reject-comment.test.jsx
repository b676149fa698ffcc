import {screen} from '@testing-library/react-native';
import {openDocument} from '../support/approvalSteps';
import {setUpApp} from '../support/setUpApp';
import {tap, typeInto} from '../support/user';

const app = setUpApp();

it.each([
  ['empty', ''],
  ['invisible', ' \u3164\u200b'],
])('blocks a rejection with an %s comment', async (description, comment) => {
  await app.launchSignedIn();
  await openDocument();
  await tap('Reject');

  await typeInto('Comment for Minjun Park', comment);
  await tap('Reject');

  expect(await screen.findByText('Comment required')).toBeOnTheScreen();
  expect(app.server.listRequests('/reject')).toEqual([]);
});
