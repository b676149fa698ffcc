import {screen} from '@testing-library/react-native';
import {UPS_TITLE} from '../support/approvalSteps';
import {setUpApp} from '../support/setUpApp';
import {createPin, enterWrongPins} from '../support/signInSteps';
import {enterPin, tap} from '../support/user';

const app = setUpApp();

const openSettings = async () => {
  await app.launchSignedIn();
  await tap('Settings');
};

it.each(['Jiwoo Kim', 'groupware.hanul.example', '5 min', 'Dojang 1.0.0 (1)'])(
  'shows %s',
  async text => {
    await openSettings();

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

it('opens a link of the organization in the browser', async () => {
  await openSettings();

  await tap('Payroll', 'link');

  expect(app.platform.linking.openedUrls).toEqual([
    'https://payroll.hanul.example',
  ]);
});

it('hides a link that is not HTTPS', async () => {
  app.server.addFault({
    route: '/auth/login',
    rewriteBody: session => ({
      ...session,
      links: [{label: 'Old portal', url: 'http://portal.hanul.example'}],
    }),
  });

  await openSettings();

  expect(screen.queryByText('Old portal')).toBeNull();
});

it('unlocks with a changed PIN', async () => {
  await openSettings();
  await tap('Change PIN');
  await enterPin();
  await createPin('248163');

  await app.relaunch();
  await enterPin('248163');

  expect(await screen.findByText(UPS_TITLE)).toBeOnTheScreen();
});

it('counts a wrong current PIN against the lock', async () => {
  await openSettings();
  await tap('Change PIN');

  await enterWrongPins(5);

  expect(await screen.findByText(/Too many wrong PINs/)).toBeOnTheScreen();
});

it('switches the app and the server’s text to Korean', async () => {
  await openSettings();

  await tap(/^Language/);
  await tap('한국어', 'radio');
  await screen.findByText('김지우');
  await tap('뒤로');

  expect(
    await screen.findByText('전산실 무정전 전원장치 교체 구매의 건'),
  ).toBeOnTheScreen();
});

it('follows a change of the phone’s language on the next return', async () => {
  await app.launch();
  app.platform.locale.getLanguageTag = () => 'ko-KR';

  await app.leaveAndReturn();

  expect(await screen.findByText('소속 기관에 연결하세요')).toBeOnTheScreen();
});

it('follows a Korean phone', async () => {
  app.usePhone({languageTag: 'ko-KR'});

  await app.launch();

  expect(screen.getByText('소속 기관에 연결하세요')).toBeOnTheScreen();
});
