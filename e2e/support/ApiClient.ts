/** Calls the real API, and throws on any status but 2xx. */
export class ApiClient {
  constructor(
    readonly url: string,
    private readonly accessToken?: string,
  ) {}

  get(path: string) {
    return this.send('GET', path);
  }

  post(path: string, body?: object) {
    return this.send('POST', path, body);
  }

  async send(method: string, path: string, body?: object) {
    const response = await fetch(this.url + path, {
      method,
      headers: {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(this.accessToken && { Authorization: `Bearer ${this.accessToken}` }),
      },
      body: JSON.stringify(body),
    });
    if (!response.ok)
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    return response.status === 204 ? undefined : response.json();
  }
}
