import * as v from 'valibot';
import {baseApi} from './baseApi';
import {buildPath} from './buildPath';
import {injectPagedQuery} from './injectPagedQuery';
import {
  attachmentSchema,
  createPageSchema,
  instant,
  optionalArray,
} from './schemas';

const mailSummarySchema = v.object({
  id: v.string(),
  from: v.string(),
  subject: v.string(),
  preview: v.nullish(v.string(), ''),
  receivedAt: instant,
  read: v.boolean(),
});

const mailMessageSchema = v.object({
  ...mailSummarySchema.entries,
  to: optionalArray(v.string()),
  bodyHtml: v.nullish(v.string(), ''),
  attachments: optionalArray(attachmentSchema),
});

export const inboxList = injectPagedQuery({
  name: 'listMail',
  schema: createPageSchema(mailSummarySchema, {unreadCount: v.number()}),
  createRequest: () => ({path: '/mail'}),
});

const mailApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    getMailMessage: builder.query({
      query: messageId => ({
        path: buildPath`/mail/${messageId}`,
        schema: mailMessageSchema,
      }),
    }),
    markMailRead: builder.mutation({
      query: messageId => ({
        method: 'post',
        path: buildPath`/mail/${messageId}/read`,
      }),
    }),
  }),
});

export const {useGetMailMessageQuery} = mailApi;

const selectInboxRow = (state, messageId) =>
  inboxList.selectList(state)?.items.find(item => item.id === messageId);

const markRowRead = messageId =>
  inboxList.updateAll(list => {
    const row = list.items.find(item => item.id === messageId);
    if (row && !row.read) {
      row.read = true;
      list.unreadCount -= 1;
    }
  });

/** Marks a message as read on the server, then in the inbox. After a failure it stays unread in both. */
export const markMessageRead =
  ({id, read}) =>
  async (dispatch, getState) => {
    // A row past the first page still shows as unread after the message was read on another device.
    if (read && selectInboxRow(getState(), id)?.read !== false) {
      return;
    }
    const {error} = await dispatch(
      mailApi.endpoints.markMailRead.initiate(id, {track: false}),
    );
    if (!error) {
      dispatch(markRowRead(id));
      dispatch(
        mailApi.util.updateQueryData('getMailMessage', id, message => {
          message.read = true;
        }),
      );
      // Only the server knows whether the last unreadCount already excluded this message.
      dispatch(inboxList.refreshAll());
    }
  };
