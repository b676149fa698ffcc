import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {FlatList, Modal} from 'react-native';

export const TEST_PIN = '135790';

/** Queries the open sheet, or else the screen: a user cannot reach what is under a sheet. */
export const getTopLayer = () => {
  const sheet = screen
    .UNSAFE_queryAllByType(Modal)
    .findLast(modal => modal.props.visible);
  return sheet ? within(sheet) : screen;
};

/** Like findBy, but in whichever layer is on top at each attempt. A failing getBy would print the tree every time. */
const findInTopLayer = async (queryName, ...parameters) => {
  const queryAll = () => getTopLayer()[`queryAll${queryName}`](...parameters);
  const waitForOneMatch = () =>
    waitFor(() => expect(queryAll().length).toBe(1));
  // After a timeout, getBy throws the more helpful error.
  await waitForOneMatch().catch(() => {});
  return getTopLayer()[`get${queryName}`](...parameters);
};

/** Waits for the one enabled control with this accessible name, and presses it. */
export const tap = async (name, role = 'button') => {
  const control = await findInTopLayer('ByRole', role, {name, disabled: false});
  // fireEvent returns the handler's promise, which act must not wait for.
  await act(async () => {
    fireEvent.press(control);
  });
};

export const typeInto = async (label, text) => {
  const input = await findInTopLayer('ByLabelText', label);
  await act(async () => fireEvent.changeText(input, text));
};

/** Enters `pin`, and waits until the app has checked it. */
export const enterPin = async (pin = TEST_PIN) => {
  await typeInto(/^(PIN|간편 비밀번호)$/, pin);
  await waitFor(() =>
    expect(screen.queryAllByDisplayValue(pin).length).toBe(0),
  );
};

export const waitForSheetToClose = () =>
  waitFor(() => expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0));

const isOnScreen = element =>
  !element || (!element.props['aria-hidden'] && isOnScreen(element.parent));

/** The FlatList of the screen in front. Jest lays nothing out, so it mounts only its first ten rows. */
export const getList = () =>
  screen.UNSAFE_getAllByType(FlatList).findLast(isOnScreen);

export const scrollToEnd = () =>
  act(async () => getList().props.onEndReached());

export const pullToRefresh = () =>
  act(async () => {
    screen
      .UNSAFE_getAllByProps({refreshing: false})
      .findLast(isOnScreen)
      .props.onRefresh();
  });
