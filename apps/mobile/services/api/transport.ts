import axios, { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { recordServerTime } from '@/services/clock';
import { setOffline, useConnectionStore } from '@/stores/connectionStore';

import { toRequestError } from './errors';

const REQUEST_TIMEOUT_MS = 10_000;

export interface ApiRequest extends Pick<AxiosRequestConfig, 'url' | 'method' | 'params' | 'data'> {
  bearerToken?: string;
}

/** Resolves with the response body, or rejects with a `RequestError`. */
export type SendRequest = <Body = void>(request: ApiRequest) => Promise<Body>;

/** Every response also tells the app that it is online, and what time the server has. */
export function createTransport(apiUrl: string): SendRequest {
  const client = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });

  return async <Body>({ bearerToken, ...config }: ApiRequest): Promise<Body> => {
    const sentAt = Date.now();
    const connectionAtStart = useConnectionStore.getState();
    // A request from before the latest change does not count. Otherwise one failing route among working
    // ones would flip the state, and start a refetch, as fast as the network allows.
    const recordOutcome = (hasResponse: boolean): void => {
      if (useConnectionStore.getState() === connectionAtStart) setOffline(!hasResponse);
    };

    let response: AxiosResponse<Body>;
    try {
      response = await client.request<Body>({
        ...config,
        headers: bearerToken ? { Authorization: `Bearer ${bearerToken}` } : {},
      });
    } catch (error) {
      if (isAxiosError(error)) recordOutcome(error.response !== undefined);
      throw toRequestError(error);
    }
    recordOutcome(true);
    const serverTime = Number(response.headers['server-time']);
    // The system's HTTP cache replays a revalidated response, and may keep its original `Server-Time`.
    const isCacheable = 'etag' in response.headers;
    if (serverTime && !isCacheable) recordServerTime(serverTime, Date.now() - sentAt);
    return response.data;
  };
}
