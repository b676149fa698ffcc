import {act, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import * as Animatable from 'react-native-animatable';
import SheetModal from 'react-native-modal';
import {ScreenStackItem} from 'react-native-screens';
import Stamp from '../../src/screens/main/approval/Stamp';
import {approve, openDocument} from '../support/approvalSteps';
import {setUpApp} from '../support/setUpApp';
import {tap} from '../support/user';

const app = setUpApp();

const getScreenAnimation = () =>
  screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.stackAnimation;

const countAnimatedStamps = () =>
  screen
    .UNSAFE_getAllByType(Stamp)
    .filter(stamp => stamp.findByType(Animatable.View).props.animation).length;

const launchAndOpenDocument = async ({isMotionReduced}) => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isMotionReduced);
  await app.launchSignedIn();
  await openDocument();
};

it('fades a sheet instead of sliding it', async () => {
  await launchAndOpenDocument({isMotionReduced: true});

  await tap('Approve');

  expect(screen.UNSAFE_getByType(SheetModal).props).toMatchObject({
    animationIn: 'fadeIn',
    animationOut: 'fadeOut',
  });
});

it.each([
  [0, true],
  [1, false],
])(
  'animates %d stamps after an approval when the setting is %s',
  async (expectedCount, isMotionReduced) => {
    await launchAndOpenDocument({isMotionReduced});

    await approve();
    await screen.findByLabelText(/^Seojun Yoon, Provost, Now/);

    expect(countAnimatedStamps()).toBe(expectedCount);
  },
);

it('stops animating screens when the setting is turned on while the app runs', async () => {
  await launchAndOpenDocument({isMotionReduced: false});
  const [, listener] = AccessibilityInfo.addEventListener.mock.calls.findLast(
    ([eventName]) => eventName === 'reduceMotionChanged',
  );
  const animationBefore = getScreenAnimation();

  await act(async () => listener(true));

  expect([animationBefore, getScreenAnimation()]).toEqual([
    'simple_push',
    'none',
  ]);
});
