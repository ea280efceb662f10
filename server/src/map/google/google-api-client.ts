import { z } from 'zod';

const DEFAULT_BASE_URL = 'https://tile.googleapis.com';
const DEFAULT_TIMEOUT_MS = 10_000;

const errorResponseSchema = z.object({ error: z.object({ errors: z.array(z.object({ reason: z.string() })) }) });

export type GoogleApiOptions = { apiKey: string; baseUrl?: string; timeoutMs?: number };

type GoogleRequest = { path: string; query?: Record<string, string | number>; body?: object };

/** The message holds no URL and no text of Google's, since either can contain the key or a location. */
export class GoogleApiError extends Error {
  constructor(
    readonly reason: string,
    readonly status?: number,
  ) {
    super(`Map Tiles API request failed: reason ${reason}, status ${status ?? 'none'}`);
  }
}

const readErrorReason = async (response: Response): Promise<string> => {
  const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
  const body: unknown = isJson ? await response.json() : await response.text();
  return errorResponseSchema.safeParse(body).data?.error.errors[0]?.reason ?? 'unknown';
};

const classifyFailure = (error: unknown): string => {
  if (error instanceof z.ZodError || error instanceof SyntaxError) {
    return 'invalidResponse';
  }
  return error instanceof DOMException && error.name === 'TimeoutError' ? 'timeout' : 'networkError';
};

/** Sends requests to the Map Tiles API. Every failure is a `GoogleApiError`. */
export class GoogleApiClient {
  constructor(private readonly options: GoogleApiOptions) {}

  fetchJson<Result>(request: GoogleRequest, schema: z.ZodType<Result>): Promise<Result> {
    return this.sendRequest(request, async (response) => schema.parse(await response.json()));
  }

  fetchBytes(request: GoogleRequest): Promise<{ bytes: Buffer; headers: Headers }> {
    return this.sendRequest(request, async (response) => ({
      bytes: Buffer.from(await response.arrayBuffer()),
      headers: response.headers,
    }));
  }

  private async sendRequest<Result>(
    { path, query, body }: GoogleRequest,
    readResponse: (response: Response) => Promise<Result>,
  ): Promise<Result> {
    const { apiKey, baseUrl = DEFAULT_BASE_URL, timeoutMs = DEFAULT_TIMEOUT_MS } = this.options;
    const url = new URL(path, baseUrl);
    for (const [name, value] of Object.entries({ ...query, key: apiKey })) {
      url.searchParams.set(name, String(value));
    }
    try {
      const response = await fetch(url, {
        signal: AbortSignal.timeout(timeoutMs),
        ...(body && { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) }),
      });
      if (!response.ok) {
        throw new GoogleApiError(await readErrorReason(response), response.status);
      }
      return await readResponse(response);
    } catch (error) {
      throw error instanceof GoogleApiError ? error : new GoogleApiError(classifyFailure(error));
    }
  }
}
