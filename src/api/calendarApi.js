import * as v from 'valibot';
import {isCalendarDate} from '../utils/formatters';
import {baseApi} from './baseApi';
import {buildPath} from './buildPath';
import {createListSchema, instant, optionalFlag} from './schemas';

const ENDPOINT_NAME = 'listCalendarEvents';

const createEventSchema = (allDay, boundarySchema) =>
  v.object({
    id: v.string(),
    scope: v.string(),
    title: v.string(),
    allDay: v.literal(allDay),
    start: boundarySchema,
    end: boundarySchema,
    editable: optionalFlag,
  });

const eventSchema = v.variant('allDay', [
  createEventSchema(true, v.pipe(v.string(), v.check(isCalendarDate))),
  createEventSchema(false, instant),
]);

export const {useListCalendarEventsQuery} = baseApi
  .enhanceEndpoints({addTagTypes: [ENDPOINT_NAME]})
  .injectEndpoints({
    endpoints: builder => ({
      [ENDPOINT_NAME]: builder.query({
        // As `params`, axios would leave the colons of an instant unencoded.
        query: ({from, to}) => ({
          path: buildPath`/calendar/events?from=${from}&to=${to}`,
          schema: createListSchema(eventSchema),
        }),
        providesTags: [ENDPOINT_NAME],
      }),
    }),
  });

const listCachedRanges = state =>
  baseApi.util.selectCachedArgsForQuery(state, ENDPOINT_NAME);

/** Replaces the event `eventId` with `newEvents` in every cached range, so that the change outlasts a failed refresh. */
const replaceCachedEvent = (eventId, newEvents) => (dispatch, getState) =>
  listCachedRanges(getState()).forEach(range =>
    dispatch(
      baseApi.util.updateQueryData(ENDPOINT_NAME, range, events => [
        ...events.filter(({id}) => id !== eventId),
        ...newEvents,
      ]),
    ),
  );

const refreshEvents = () => async (dispatch, getState) => {
  // RTK Query does not refetch a query in progress, whose response may predate the change.
  await Promise.all(
    listCachedRanges(getState()).map(range =>
      dispatch(baseApi.util.getRunningQueryThunk(ENDPOINT_NAME, range)),
    ),
  );
  dispatch(baseApi.util.invalidateTags([ENDPOINT_NAME]));
};

/** Resolves to the stored event. A failure also refreshes, since the server may have stored it. */
const writeEvent =
  requestOptions =>
  async (dispatch, getState, {apiClient}) => {
    try {
      const event = await apiClient.request({
        ...requestOptions,
        schema: eventSchema,
      });
      dispatch(replaceCachedEvent(event.id, [event]));
      return event;
    } finally {
      dispatch(refreshEvents());
    }
  };

/**
 * Attempts with one `writeId` share an Idempotency-Key, so they create one event. After a
 * lost response, the result is the event of the earlier attempt, which may lack `content`.
 */
export const createEvent = (writeId, content) =>
  writeEvent({
    method: 'post',
    path: '/calendar/events',
    data: content,
    writeId,
  });

export const updateEvent = (eventId, content) =>
  writeEvent({
    method: 'put',
    path: buildPath`/calendar/events/${eventId}`,
    data: content,
  });

/** An event that was already deleted elsewhere counts as deleted. */
export const deleteEvent =
  eventId =>
  async (dispatch, getState, {apiClient}) => {
    try {
      await apiClient.request({
        method: 'delete',
        path: buildPath`/calendar/events/${eventId}`,
      });
    } catch (error) {
      if (error.code !== 'not_found') {
        throw error;
      }
    } finally {
      dispatch(refreshEvents());
    }
    dispatch(replaceCachedEvent(eventId, []));
  };
