import { create } from 'axios';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface Call {
  method: Method;
  /** From the server's root, such as `/api/groups`. */
  path: string;
  query?: Record<string, string | number | undefined>;
  /** JSON, or a `FormData` for an upload. */
  body?: unknown;
  token?: string;
  timeoutMs?: number;
  /** How much of the body has been sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface Reply {
  status: number;
  body: unknown;
}

/** Resolves with whatever the server answers, and rejects only when no answer comes. */
export type Transport = (call: Call) => Promise<Reply>;

const DEFAULT_TIMEOUT_MS = 15_000;

export function axiosTransport(serverUrl: string): Transport {
  const http = create({ baseURL: serverUrl, validateStatus: null });
  return async ({
    method,
    path,
    query,
    body,
    token,
    timeoutMs = DEFAULT_TIMEOUT_MS,
    onProgress,
  }) => {
    const { status, data } = await http.request<unknown>({
      method,
      url: path,
      params: query,
      data: body,
      timeout: timeoutMs,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      onUploadProgress: onProgress && (({ progress = 0 }) => onProgress(progress)),
    });
    return { status, body: data };
  };
}
