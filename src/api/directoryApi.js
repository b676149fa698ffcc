import * as v from 'valibot';
import {baseApi} from './baseApi';
import {injectPagedQuery} from './injectPagedQuery';
import {
  createListSchema,
  createPageSchema,
  memberSchema,
  optionalText,
} from './schemas';

const departmentSchema = v.object({
  id: v.string(),
  name: v.string(),
  parentId: optionalText,
  memberCount: v.nullish(v.number()),
});

export const {useListDepartmentsQuery} = baseApi.injectEndpoints({
  endpoints: builder => ({
    listDepartments: builder.query({
      query: () => ({
        path: '/departments',
        schema: createListSchema(departmentSchema),
      }),
    }),
  }),
});

/** The direct members of one department, by its id. */
export const departmentMemberList = injectPagedQuery({
  name: 'listDepartmentMembers',
  schema: createPageSchema(memberSchema),
  createRequest: deptId => ({path: '/members', params: {deptId}}),
});

/** The members that match one search query. */
export const memberSearchList = injectPagedQuery({
  name: 'searchMembers',
  schema: createPageSchema(memberSchema),
  createRequest: query => ({path: '/members', params: {q: query}}),
});
