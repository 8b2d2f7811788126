import { http, HttpResponse, type HttpHandler, type PathParams } from 'msw';

import type { ApiError, TokenPair } from '@/services/api/types';

import { createApiData } from './data';
import { accountRoutes } from './routes/accounts';
import { authRoutes, issueTokens } from './routes/auth';
import { listRoutes } from './routes/lists';
import { loyaltyRoutes } from './routes/loyalty';
import { notificationRoutes } from './routes/notifications';
import { offerRoutes } from './routes/offers';
import { recipeRoutes } from './routes/recipes';
import { savingsRoutes } from './routes/savings';
import { ApiFailure, type RouteContext, type Routes } from './routing';

const ROUTES: Routes = {
  ...authRoutes,
  ...accountRoutes,
  ...offerRoutes,
  ...savingsRoutes,
  ...loyaltyRoutes,
  ...recipeRoutes,
  ...listRoutes,
  ...notificationRoutes,
};

/** `network`: the request never arrives. `lost-response`: it takes effect, but its response never arrives. */
type Fault = 'network' | 'lost-response' | { status: number; code: string };

/** The API's routes over plain data, as MSW handlers. A `route` is a key such as `GET /lists/:id`, or `*`. */
export class InMemoryApi {
  data = createApiData();
  private requests: (RouteContext & { route: string })[] = [];
  private faults = new Map<string, Fault>();
  private delays = new Map<string, Promise<void>>();

  constructor(readonly url: string) {}

  createHandlers(): HttpHandler[] {
    return Object.keys(ROUTES).map((route) => {
      const [method = '', path = ''] = route.split(' ');
      return http[method.toLowerCase() as keyof typeof http](this.url + path, ({ request, params }) =>
        this.handleRequest(route, request, params),
      );
    });
  }

  reset(): void {
    this.data = createApiData();
    this.requests = [];
    this.faults.clear();
    this.delays.clear();
  }

  /** Fails `route` until the returned function is called. */
  failRoute(route: string, fault: Fault = { status: 500, code: 'internal_error' }): () => void {
    assertKnownRoute(route);
    this.faults.set(route, fault);
    return () => this.faults.delete(route);
  }

  /** Computes the responses of `route` at once, and withholds them until the returned function is called. */
  delayRoute(route: string): () => void {
    assertKnownRoute(route);
    let resolveDelay: () => void;
    this.delays.set(route, new Promise((resolve) => (resolveDelay = resolve)));
    return () => {
      this.delays.delete(route);
      resolveDelay();
    };
  }

  /** The requests that `route` has received, failed ones included. */
  getRequests(route: string): RouteContext[] {
    assertKnownRoute(route);
    return this.requests.filter((request) => route === '*' || request.route === route);
  }

  startSession(): TokenPair {
    return issueTokens(this.data);
  }

  expireAccessToken(): void {
    this.data.tokens &&= { ...this.data.tokens, accessToken: 'not-issued' };
  }

  expireSession(): void {
    this.data.tokens = null;
  }

  private async handleRequest(route: string, request: Request, params: PathParams): Promise<Response> {
    // Read before the first await, so that a request in flight during `reset` cannot reach the new data.
    const { data, requests } = this;
    const bodyText = await request.text();
    const context: RouteContext = {
      data,
      params,
      query: new URL(request.url).searchParams,
      body: bodyText ? JSON.parse(bodyText) : undefined,
      bearerToken: request.headers.get('Authorization')?.replace('Bearer ', ''),
    };
    requests.push({ ...context, route });

    const response = createResponse(route, context, this.faults.get(route) ?? this.faults.get('*'));
    await (this.delays.get(route) ?? this.delays.get('*'));
    return response;
  }
}

function assertKnownRoute(route: string): void {
  if (route !== '*' && !(route in ROUTES)) {
    throw new Error(`Unknown route "${route}"; expected "*" or one of: ${Object.keys(ROUTES).join(', ')}`);
  }
}

function createResponse(route: string, context: RouteContext, fault: Fault | undefined): Response {
  if (fault === 'network') return HttpResponse.error();
  const headers = { 'Server-Time': String(Date.now()) };
  try {
    if (typeof fault === 'object') throw new ApiFailure(fault.status, fault.code);
    const { tokens } = context.data;
    const isAuthorized = route in authRoutes || (tokens && context.bearerToken === tokens.accessToken);
    if (!isAuthorized) throw new ApiFailure(401, 'unauthorized');

    const body = ROUTES[route]?.(context);
    if (fault === 'lost-response') return HttpResponse.error();
    return body ? HttpResponse.json(body, { headers }) : new HttpResponse(null, { status: 204, headers });
  } catch (error) {
    if (!(error instanceof ApiFailure)) throw error;
    const body: ApiError = { code: error.code, message: error.message };
    return HttpResponse.json(body, { status: error.status, headers });
  }
}
