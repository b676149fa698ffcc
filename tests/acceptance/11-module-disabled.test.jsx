import {screen} from '@testing-library/react-native';
import {setUpApp} from '../support/setUpApp';
import {tap} from '../support/user';

const app = setUpApp();

it.each([
  ['mail', 'Mail', '/mail'],
  ['approval', 'Approval', '/approvals'],
])(
  'shows the panel and makes no request when %s is disabled',
  async (moduleKey, tabName, route) => {
    app.server.updateSettings({modules: {[moduleKey]: false}});
    await app.launchSignedIn();

    await tap(tabName, 'tab');

    expect(
      await screen.findByText('Not yet available for your organization'),
    ).toBeOnTheScreen();
    expect(app.server.listRequests(route)).toEqual([]);
  },
);
