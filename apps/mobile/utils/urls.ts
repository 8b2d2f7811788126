/** A development server returns paths instead of absolute URLs; they are relative to `apiUrl`. */
export function resolveUrl(url: string, apiUrl: string): string {
  return url.startsWith('/') ? apiUrl + url : url;
}
