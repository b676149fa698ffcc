import * as v from 'valibot';
import {MAX_ATTACHMENT_BYTES, MAX_ATTACHMENT_COUNT} from '../config/limits';

// Unknown properties are dropped, enums are read as strings, and null means absent.

export const optionalText = v.nullish(v.string());
export const optionalFlag = v.nullish(v.boolean(), false);
export const instant = v.pipe(
  v.string(),
  v.check(text => !Number.isNaN(Date.parse(text))),
);
export const optionalArray = itemSchema => v.nullish(v.array(itemSchema), []);

export const createListSchema = itemSchema =>
  v.pipe(
    v.object({items: v.array(itemSchema)}),
    v.transform(({items}) => items),
  );

export const createPageSchema = (itemSchema, extraEntries) =>
  v.object({
    items: v.array(itemSchema),
    totalCount: v.number(),
    ...extraEntries,
  });

export const memberSchema = v.object({
  id: v.string(),
  name: v.string(),
  deptId: optionalText,
  deptName: optionalText,
  position: optionalText,
  phone: optionalText,
  email: optionalText,
});

export const attachmentSchema = v.object({
  id: v.string(),
  name: v.string(),
  sizeBytes: v.number(),
  mimeType: v.nullish(v.string(), 'application/octet-stream'),
});

export const formFieldSchema = v.object({
  key: v.string(),
  label: v.string(),
  type: v.string(),
  required: optionalFlag,
  options: optionalArray(v.string()),
  unit: optionalText,
});

export const fieldValuesSchema = v.nullish(
  v.record(v.string(), v.nullish(v.string(), '')),
  {},
);

const stepSchema = v.object({
  order: v.number(),
  approverId: v.string(),
  approver: memberSchema,
  state: v.string(),
  roleLabel: optionalText,
  comment: optionalText,
  actedAt: v.nullish(instant),
});

export const documentSummarySchema = v.object({
  id: v.string(),
  templateId: v.string(),
  templateName: v.string(),
  title: v.string(),
  status: v.string(),
  drafterId: v.string(),
  drafter: memberSchema,
  createdAt: instant,
  updatedAt: instant,
  contentVersion: optionalText,
  line: v.pipe(
    v.array(stepSchema),
    v.sortItems((first, second) => first.order - second.order),
  ),
  attachmentCount: v.number(),
  documentNumber: optionalText,
  urgent: optionalFlag,
  summaryText: optionalText,
});

export const documentSchema = v.object({
  ...documentSummarySchema.entries,
  bodyHtml: v.nullish(v.string(), ''),
  bodyText: optionalText,
  fieldValues: fieldValuesSchema,
  fields: optionalArray(formFieldSchema),
  attachments: optionalArray(attachmentSchema),
  history: optionalArray(
    v.object({
      action: v.string(),
      actorName: v.string(),
      actedAt: instant,
      comment: optionalText,
    }),
  ),
});

export const sessionSchema = v.object({
  accessToken: v.string(),
  refreshToken: v.string(),
  expiresAt: instant,
  member: memberSchema,
  links: optionalArray(v.object({label: v.string(), url: v.string()})),
});

/** A server can lower a limit of the app, but not raise it. */
const createLimitSchema = appLimit =>
  v.pipe(
    v.nullish(v.number(), appLimit),
    v.transform(limit => Math.min(limit, appLimit)),
  );

export const discoverySchema = v.object({
  orgName: v.string(),
  logoUrl: optionalText,
  apiVersion: v.pipe(v.string(), v.regex(/^1(\.|$)/)),
  pinnedKeyHashes: v.pipe(
    v.array(v.pipe(v.string(), v.regex(/^[A-Za-z0-9+/]{43}=$/))),
    v.minLength(1),
  ),
  modules: v.array(v.object({key: v.string(), enabled: v.boolean()})),
  policy: v.object({
    require2fa: v.boolean(),
    biometricAllowed: v.boolean(),
    lockTimeoutSec: v.nullish(v.pipe(v.number(), v.minValue(0)), 300),
    reauthOnApproval: v.boolean(),
    maxPinAttempts: v.nullish(v.pipe(v.number(), v.minValue(1)), 5),
    batchApprovalAllowed: optionalFlag,
  }),
  limits: v.nullish(
    v.object({
      maxAttachmentCount: createLimitSchema(MAX_ATTACHMENT_COUNT),
      maxAttachmentBytes: createLimitSchema(MAX_ATTACHMENT_BYTES),
    }),
    {},
  ),
  eventsEnabled: optionalFlag,
});
