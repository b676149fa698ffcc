import * as v from 'valibot';
import {buildPath} from './buildPath';
import {documentSchema, fieldValuesSchema} from './schemas';

const proposalSchema = v.object({
  templateId: v.string(),
  title: v.nullish(v.string(), ''),
  fieldValues: fieldValuesSchema,
  confidence: v.number(),
});

/** Saves or submits, and resolves to the document. */
export const postDraft = (apiClient, data) =>
  apiClient.request({
    method: 'post',
    path: '/approvals',
    data,
    schema: documentSchema,
  });

export const deleteDraftDocument = (apiClient, documentId) =>
  apiClient.request({
    method: 'delete',
    path: buildPath`/approvals/${documentId}`,
  });

/** `data` is `{requestText, localDate, timeZone}`. */
export const postProposalRequest = (apiClient, data) =>
  apiClient.request({
    method: 'post',
    path: '/ai/proposals',
    data,
    schema: proposalSchema,
  });
