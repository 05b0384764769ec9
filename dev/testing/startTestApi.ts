import { startInMemoryApi, type InMemoryApi } from '../api/startInMemoryApi';

const apis: InMemoryApi[] = [];

afterEach(() => Promise.all(apis.splice(0).map(api => api.close())));

/** Starts an in-memory API that closes after the current test. */
export async function startTestApi(): Promise<InMemoryApi> {
  const api = await startInMemoryApi();
  apis.push(api);
  return api;
}
