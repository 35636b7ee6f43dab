import axios, { type AxiosError } from 'axios';
import * as v from 'valibot';
import { SECOND_MS } from '../../constants/time';
import { ApiError, parseErrorBody } from './ApiError';
import type { paths } from './schema.generated';

interface ApiRequest<Reply> {
  method: 'get' | 'post' | 'delete';
  path: keyof paths;
  sessionToken?: string;
  query?: object;
  body?: object;
  replySchema: v.GenericSchema<Reply>;
}

/** Longer than the server's own timeouts for mail, the stores and the weather source. */
const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** Rejects with an ApiError only. */
export async function sendRequest<Reply>(
  apiBaseUrl: string | null,
  { method, path, sessionToken, query, body, replySchema }: ApiRequest<Reply>,
): Promise<Reply> {
  if (apiBaseUrl === null) {
    throw new ApiError('notConfigured', 'apiBaseUrl is null');
  }
  const response = await axios
    .request<unknown>({
      baseURL: apiBaseUrl,
      url: path,
      method,
      params: query,
      data: body,
      headers: sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {},
      timeout: REQUEST_TIMEOUT_MS,
    })
    .catch((error: AxiosError) => {
      throw (
        parseErrorBody(error.response?.data) ??
        new ApiError('unreachable', `${method} ${path}: ${error.message}`)
      );
    });

  // A captive portal answers 200 with its own page.
  const reply = v.safeParse(replySchema, response.data);
  if (!reply.success) {
    throw new ApiError(
      'unreachable',
      `${method} ${path}: the reply does not match its schema`,
    );
  }
  return reply.output;
}
