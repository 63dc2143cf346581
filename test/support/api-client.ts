import { request as requestHttp, type IncomingHttpHeaders } from 'node:http';
import { buffer as readBuffer } from 'node:stream/consumers';

export interface ApiResponse {
  status: number;
  headers: IncomingHttpHeaders;
  /** The parsed value of an uncompressed JSON response, and otherwise the text. */
  body: ReturnType<typeof JSON.parse>;
  bytes: Buffer;
}

export interface RequestOptions {
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

/** Sends a string or Buffer `body` unchanged, and any other value as JSON. */
export type RequestFunction = (
  method: string,
  path: string,
  body?: unknown,
  options?: RequestOptions,
) => Promise<ApiResponse>;

function encodeBody(body: unknown): Buffer {
  if (body instanceof Uint8Array || Buffer.isBuffer(body)) {
    return Buffer.from(body);
  }
  return Buffer.from(typeof body === 'string' ? body : JSON.stringify(body));
}

function decodeBody(headers: IncomingHttpHeaders, bytes: Buffer) {
  const isJson =
    headers['content-type']?.startsWith('application/json') &&
    !headers['content-encoding'];
  return isJson ? JSON.parse(bytes.toString()) : bytes.toString();
}

/** Returns a function that calls the server at baseUrl, with `token` as the bearer token. */
export function createRequestFunction(
  baseUrl: string,
  token?: string,
): RequestFunction {
  return (method, path, body, options = {}) => {
    const payload = body === undefined ? undefined : encodeBody(body);
    const requestHeaders = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(payload && {
        'content-type': 'application/json',
        'content-length': payload.length,
      }),
      ...options.headers,
    };
    return new Promise((resolve, reject) => {
      requestHttp(baseUrl + path, {
        method,
        headers: requestHeaders,
        signal: options.signal,
      })
        .on('error', reject)
        .on('response', response => {
          const { statusCode: status = 0, headers } = response;
          readBuffer(response)
            .then(bytes => ({
              status,
              headers,
              bytes,
              body: decodeBody(headers, bytes),
            }))
            .then(resolve, reject);
        })
        .end(payload);
    });
  };
}

/** Returns the body of a 2xx response, and throws for any other status. */
export async function getSuccessBody(pendingResponse: Promise<ApiResponse>) {
  const { status, body } = await pendingResponse;
  if (status < 200 || status > 299) {
    throw new Error(`Unexpected status ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}
