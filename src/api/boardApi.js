import * as v from 'valibot';
import {baseApi} from './baseApi';
import {buildPath} from './buildPath';
import {injectPagedQuery} from './injectPagedQuery';
import {
  attachmentSchema,
  createListSchema,
  createPageSchema,
  instant,
  optionalArray,
  optionalFlag,
  optionalText,
} from './schemas';

const boardListSchema = createListSchema(
  v.object({id: v.string(), name: v.string(), description: optionalText}),
);

const postSummarySchema = v.object({
  id: v.string(),
  boardId: v.string(),
  title: v.string(),
  author: v.string(),
  postedAt: instant,
  pinned: optionalFlag,
});

const postSchema = v.object({
  ...postSummarySchema.entries,
  bodyHtml: v.nullish(v.string(), ''),
  attachments: optionalArray(attachmentSchema),
});

/** The argument is the board's id. */
export const postList = injectPagedQuery({
  name: 'listPosts',
  schema: createPageSchema(postSummarySchema),
  createRequest: boardId => ({path: buildPath`/boards/${boardId}/posts`}),
});

const boardApi = baseApi
  .enhanceEndpoints({addTagTypes: ['Board']})
  .injectEndpoints({
    endpoints: builder => ({
      listBoards: builder.query({
        query: () => ({path: '/boards', schema: boardListSchema}),
        providesTags: ['Board'],
      }),
      getPost: builder.query({
        query: ({boardId, postId}) => ({
          path: buildPath`/boards/${boardId}/posts/${postId}`,
          schema: postSchema,
        }),
        providesTags: ['Board'],
      }),
    }),
  });

export const {useGetPostQuery, useListBoardsQuery} = boardApi;

/** Refreshes the boards, post lists and posts that are on screen. */
export const invalidateBoards = () => dispatch => {
  dispatch(baseApi.util.invalidateTags(['Board']));
  return dispatch(postList.refreshAll());
};
