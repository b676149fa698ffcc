import * as v from 'valibot';
import {injectPagedQuery} from './injectPagedQuery';
import {createPageSchema, instant} from './schemas';

const mailSummarySchema = v.object({
  id: v.string(),
  from: v.string(),
  subject: v.string(),
  preview: v.nullish(v.string(), ''),
  receivedAt: instant,
  read: v.boolean(),
});

export const inboxList = injectPagedQuery({
  name: 'listMail',
  schema: createPageSchema(mailSummarySchema, {unreadCount: v.number()}),
  createRequest: () => ({path: '/mail'}),
});
