import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {confirmSubmit, openForm} from '../support/drafting';
import {setUpApp} from '../support/setUpApp';
import {enterPin, tap, typeInto, waitForSheetToClose} from '../support/user';

const app = setUpApp();

const SEARCH_LABEL = 'Search by name or department';

const launchWithForm = async (templateName, userId = 'seoyeon.lee') => {
  await app.launchSignedIn(userId);
  await openForm(templateName);
};

/** The general proposal has no default line. */
const openEmptyPicker = async () => {
  await launchWithForm('General proposal');
  await tap('Choose approvers');
};

/** The default line of the leave request is Taemin Oh, then Jiwoo Kim. */
const openFilledPicker = async userId => {
  await launchWithForm('Leave request', userId);
  await tap('Edit approval line');
};

const toggleMember = name => tap(new RegExp(`^${name},`), 'checkbox');

const readNames = labelPattern =>
  screen
    .queryAllByLabelText(labelPattern)
    .map(element => labelPattern.exec(element.props['aria-label'])[1]);

const listPickedNames = () => readNames(/^Step \d+, (.+)/);

const listFormNames = async () => {
  await screen.findByLabelText('Edit approval line');
  return readNames(/^\d+\. ([^,]+)/);
};

const emitKeyboardEvent = eventName =>
  act(async () =>
    DeviceEventEmitter.emit(eventName, {
      endCoordinates: {screenX: 0, screenY: 508, width: 390, height: 336},
    }),
  );

it('returns members from the chart and from search in the order of picking', async () => {
  await openEmptyPicker();
  await toggleMember('Jiho Choi');
  await typeInto(SEARCH_LABEL, 'finance');
  await toggleMember('Hana Jung');

  await tap('Done · 2 approvers');

  expect(await listFormNames()).toEqual(['Jiho Choi', 'Hana Jung']);
});

it('disables Done, with the reason, while the line is empty', async () => {
  await openEmptyPicker();

  expect(await screen.findByLabelText('Done')).toBeDisabled();
  expect(screen.getByText('Add at least one approver.')).toBeOnTheScreen();
});

it('refuses the drafter', async () => {
  await openEmptyPicker();

  expect(
    await screen.findByText('You can’t be your own approver'),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Seoyeon Lee/)).toBeNull();
});

it('removes a member who is picked again, instead of adding a duplicate', async () => {
  await openFilledPicker();

  await toggleMember('Taemin Oh');

  expect(listPickedNames()).toEqual(['Jiwoo Kim']);
});

it.each([
  ['Move Jiwoo Kim up', ['Jiwoo Kim', 'Taemin Oh']],
  ['Move Taemin Oh down', ['Jiwoo Kim', 'Taemin Oh']],
  ['Remove Taemin Oh', ['Jiwoo Kim']],
])('returns the edited line after "%s"', async (action, expectedNames) => {
  await openFilledPicker();
  await tap(action);

  await tap(/^Done/);

  expect(await listFormNames()).toEqual(expectedNames);
});

it('lists members while the contacts module is off', async () => {
  app.server.updateSettings({modules: {contacts: false}});
  await openEmptyPicker();

  await toggleMember('Taemin Oh');

  expect(listPickedNames()).toEqual(['Taemin Oh']);
});

describe('suggested lines', () => {
  it('replaces the line with the default line, without the drafter', async () => {
    await openFilledPicker('taemin.oh');
    await toggleMember('Jiho Choi');

    await tap(/^Default line/);

    expect(listPickedNames()).toEqual(['Jiwoo Kim']);
  });

  it('offers the line of a submitted document', async () => {
    await openEmptyPicker();
    await toggleMember('Jiho Choi');
    await tap(/^Done/);
    await typeInto('Title', 'Campus tour');
    await confirmSubmit();
    await screen.findByLabelText('Withdraw');
    await app.relaunch();
    await enterPin();
    await openForm('Leave request');
    await tap('Edit approval line');

    await tap('Recent line: Jiho Choi');

    expect(listPickedNames()).toEqual(['Jiho Choi']);
  });

  it('applies and reorders one while offline', async () => {
    await launchWithForm('Leave request');
    await app.setConnected(false);
    await tap('Edit approval line');
    await screen.findByText(/still use a suggested line/);
    await tap('Remove Taemin Oh');

    await tap(/^Default line/);
    await tap('Move Jiwoo Kim up');
    await tap(/^Done/);

    expect(await listFormNames()).toEqual(['Jiwoo Kim', 'Taemin Oh']);
  });
});

describe('leaving', () => {
  const closeWithChanges = async () => {
    await openFilledPicker();
    await tap('Remove Taemin Oh');
    await tap('Close');
  };

  it('does not ask without changes', async () => {
    await openFilledPicker();

    await tap('Close');

    expect(await listFormNames()).toEqual(['Taemin Oh', 'Jiwoo Kim']);
  });

  it('keeps the changes when the question is cancelled', async () => {
    await closeWithChanges();

    await tap('Cancel');

    await waitForSheetToClose();
    expect(listPickedNames()).toEqual(['Jiwoo Kim']);
  });

  it('keeps the line of the form when the changes are discarded', async () => {
    await closeWithChanges();

    await tap('Discard');

    expect(await listFormNames()).toEqual(['Taemin Oh', 'Jiwoo Kim']);
  });
});

describe('a line of 20 steps', () => {
  beforeEach(async () => {
    app.server.addLargeTemplate({fieldCount: 0, stepCount: 20});
    await launchWithForm('Large form');
    await tap('Edit approval line');
  });

  it('hides its steps but keeps Done while the keyboard is open', async () => {
    await emitKeyboardEvent('keyboardWillShow');

    expect(listPickedNames()).toEqual([]);
    expect(screen.getByLabelText('Done · 20 approvers')).toBeEnabled();
  });

  it('shows its steps again when the keyboard closes', async () => {
    await emitKeyboardEvent('keyboardWillShow');

    await emitKeyboardEvent('keyboardWillHide');

    expect(listPickedNames()).toHaveLength(20);
  });
});
