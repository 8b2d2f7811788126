import type { PathParams } from 'msw';

import type { ApiData } from './data';

export interface RouteContext {
  data: ApiData;
  params: PathParams;
  query: URLSearchParams;
  body: unknown;
  bearerToken: string | undefined;
}

/** Handlers by method and path, such as `GET /offers`. A handler returns the JSON body, or nothing for 204. */
export type Routes = Record<string, (context: RouteContext) => object | void>;

export class ApiFailure extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(code.replaceAll('_', ' '));
  }
}

export function getById<Row extends { id: string }>(rows: Row[], id: unknown): Row {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) throw new ApiFailure(404, 'not_found');
  return row;
}

export function getPage<Row>(rows: Row[], { data, query }: RouteContext) {
  const startIndex = Number(query.get('cursor'));
  const endIndex = startIndex + data.pageSize;
  return {
    items: rows.slice(startIndex, endIndex),
    nextCursor: endIndex < rows.length ? String(endIndex) : null,
  };
}
