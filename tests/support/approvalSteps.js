import {screen, waitFor} from '@testing-library/react-native';
import {getList, tap} from './user';

/** The newest pending document of jiwoo.kim, with the id `ups`. */
export const UPS_TITLE = 'Replacement UPS units for the server room';
/** The pending document after it, with the id `half-day`. */
export const LEAVE_TITLE = 'Half day for a hospital appointment';

export const openDocument = async (title = UPS_TITLE) => {
  await tap(new RegExp(`^${title},`));
  await screen.findByText('History');
};

/** Presses Approve in the bottom bar, then in the confirmation. */
export const approve = async () => {
  await tap('Approve');
  await tap('Approve');
};

export const listRowTitles = () => getList().props.data.map(({title}) => title);

export const waitForRowCount = rowCount =>
  waitFor(() => expect(listRowTitles().length).toBe(rowCount));

export const waitForTextToLeave = text =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

const listCachedDocumentKeys = platform =>
  [...platform.encryptedStore.entries.keys()].filter(key =>
    key.includes('/document/'),
  );

export const waitForPrefetch = (platform, documentCount = 12) =>
  waitFor(() =>
    expect(listCachedDocumentKeys(platform).length).toBe(documentCount),
  );

export const waitForRequestCount = (server, route, requestCount) =>
  waitFor(() => expect(server.listRequests(route).length).toBe(requestCount));
