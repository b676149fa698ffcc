import {screen} from '@testing-library/react-native';
import {ROUTES} from '../../src/config/routes';
import {openDocument} from '../support/approvalSteps';
import {setUpApp} from '../support/setUpApp';
import {connectTo, submitCredentials} from '../support/signInSteps';
import {tap, typeInto} from '../support/user';

const app = setUpApp();

const isControl = ({type, props}) =>
  typeof type === 'string' &&
  (['TextInput', 'RCTSwitch'].includes(type) || Boolean(props.onClick));
const getLabel = ({props}) => props['aria-label'] ?? props.accessibilityLabel;
// A text input has its role from the platform.
const hasRole = ({type, props}) =>
  type === 'TextInput' || Boolean(props.role ?? props.accessibilityRole);

const listUnnamedControls = () =>
  screen.UNSAFE_root.findAll(isControl)
    .filter(control => !getLabel(control) || !hasRole(control))
    .map(control => `${control.type} ${getLabel(control)}`);

const fromHome =
  (...steps) =>
  async () => {
    await app.launchSignedIn();
    for (const step of steps) {
      await step();
    }
  };
const tapStep = (name, role) => () => tap(name, role);
const openLeaveForm = [
  tapStep('New draft'),
  tapStep(/^Leave request, Leave type/),
];

const reachSignIn = async () => {
  await app.launch();
  await connectTo('HANUL');
  await tap('Trust and continue');
};

/** `[route, text that shows once it has loaded, steps]`. A name that is not a route is a state or a sheet. */
const SCREENS = [
  ['serverSetup', 'Connect', () => app.launch()],
  ['signIn', 'Change server', reachSignIn],
  [
    'twoFactor',
    'Enter the code',
    async () => {
      app.server.updateSettings({policy: {require2fa: true}});
      await reachSignIn();
      await submitCredentials();
    },
  ],
  [
    'lock setup',
    'Create a PIN',
    async () => {
      await reachSignIn();
      await submitCredentials();
    },
  ],
  ['lock', 'Forgot PIN?', fromHome(() => app.relaunch())],
  ['home', 'Pending 12', fromHome()],
  ['approvalTab', 'Pending 12', fromHome(tapStep('Search'))],
  [
    'batch confirmation',
    'Approve all',
    fromHome(
      tapStep('Select documents'),
      tapStep('All'),
      tapStep('Approve 12'),
    ),
  ],
  [
    'documentDetail',
    'Approve and open next',
    fromHome(openDocument, tapStep('Approve')),
  ],
  [
    'fullScreenBody',
    /UPS units/,
    fromHome(openDocument, tapStep('Open full screen')),
  ],
  ['templateList', 'Forms', fromHome(tapStep('New draft'))],
  [
    'draftForm',
    'Sick leave',
    fromHome(...openLeaveForm, tapStep(/^Leave type/)),
  ],
  [
    'approvalLinePicker',
    'Harin Noh',
    fromHome(...openLeaveForm, tapStep('Choose approvers')),
  ],
  [
    'assistant',
    'Half day (afternoon)',
    fromHome(
      tapStep('New draft'),
      () => typeInto('What do you need?', 'leave on Friday afternoon'),
      tapStep('Send'),
    ),
  ],
  ['mailTab', 'Message 1', fromHome(tapStep(/^Mail/, 'tab'))],
  [
    'mailMessage',
    'Body',
    fromHome(tapStep(/^Mail/, 'tab'), tapStep(/Message 1/)),
  ],
  ['calendarTab', 'Today', fromHome(tapStep('Calendar', 'tab'))],
  [
    'eventForm',
    'All day',
    fromHome(tapStep('Calendar', 'tab'), tapStep('New event')),
  ],
  ['boardTab', 'Announcements', fromHome(tapStep('Board', 'tab'))],
  [
    'postList',
    'Post 1',
    fromHome(tapStep('Board', 'tab'), tapStep(/^Announcements/)),
  ],
  [
    'post',
    'Body',
    fromHome(
      tapStep('Board', 'tab'),
      tapStep(/^Announcements/),
      tapStep(/^Post 1/),
    ),
  ],
  [
    'contactsTab',
    'Send mail',
    fromHome(tapStep('Contacts', 'tab'), tapStep(/^Harin Noh/)),
  ],
  ['settings', 'English', fromHome(tapStep('Settings'), tapStep(/^Language/))],
  [
    'changePin',
    'Enter your current PIN',
    fromHome(tapStep('Settings'), tapStep('Change PIN')),
  ],
];

it('covers every route', () => {
  expect(SCREENS.map(([name]) => name)).toEqual(
    expect.arrayContaining(Object.keys(ROUTES)),
  );
});

it.each(SCREENS)(
  'gives every control of %s a role and a label',
  async (name, loadedText, reachScreen) => {
    app.platform.biometrics.setType('fingerprint');
    app.server.addMessages({count: 1});
    app.server.addPosts({count: 1});

    await reachScreen();
    await screen.findAllByText(loadedText);

    expect(screen.UNSAFE_root.findAll(isControl).length).toBeGreaterThan(0);
    expect(listUnnamedControls()).toEqual([]);
  },
);
