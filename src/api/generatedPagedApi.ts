// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import * as Api from './generatedApi';
import { CURSOR_PAGING } from './paging';

export const pagedApi = Api.api.injectEndpoints({
  endpoints: build => ({}),
});

export const {} = pagedApi;
