import {baseApi} from './baseApi';

export const invalidateBoards = () => baseApi.util.invalidateTags([]);
