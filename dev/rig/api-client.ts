/** Replies are left untyped, as the JSON that a script sees. */
// eslint-disable-next-line @typescript-eslint/no-explicit-any
export interface Reply<Body = any> {
  status: number;
  headers: Headers;
  body: Body;
}

export type Resource = { id: string } & Record<string, unknown>;

type HeaderValues = Record<string, string>;

/** Calls a server over HTTP. Refusals come back as replies, so that tests can look at them. */
export class ApiClient {
  constructor(
    readonly url: string,
    readonly credentials: () => HeaderValues | Promise<HeaderValues> = () => ({}),
  ) {}

  /** Strings and bytes go as they are, and anything else as JSON. */
  async send(method: string, path: string, body?: unknown, headers?: HeaderValues): Promise<Reply> {
    const isRaw = body === undefined || typeof body === 'string' || body instanceof Uint8Array;
    const response = await fetch(this.url + path, {
      method,
      headers: {
        ...(!isRaw && { 'content-type': 'application/json' }),
        ...(await this.credentials()),
        ...headers,
      },
      body: isRaw ? body : JSON.stringify(body),
    });
    return { status: response.status, headers: response.headers, body: await readBody(response) };
  }

  get(path: string): Promise<Reply> {
    return this.send('GET', path);
  }

  post(path: string, body?: unknown): Promise<Reply> {
    return this.send('POST', path, body);
  }

  patch(path: string, body: unknown): Promise<Reply> {
    return this.send('PATCH', path, body);
  }

  delete(path: string): Promise<Reply> {
    return this.send('DELETE', path);
  }

  /** A POST that has to succeed, for setting a scene. */
  async create<Body = Resource>(path: string, body?: unknown): Promise<Body> {
    const reply = await this.post(path, body);
    if (reply.status >= 300) throw new Error(`POST ${path}: ${JSON.stringify(reply.body)}`);
    return reply.body as Body;
  }
}

async function readBody(response: Response): Promise<unknown> {
  const type = response.headers.get('content-type') ?? 'text/plain';
  if (type.includes('json')) return response.json();
  return type.startsWith('text/') ? response.text() : Buffer.from(await response.arrayBuffer());
}

export function withBearer(url: string, token: string): ApiClient {
  return new ApiClient(url, () => ({ authorization: `Bearer ${token}` }));
}
