import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import type { components } from '../../src/services/api/schema.generated';

type Schemas = components['schemas'];

export type ScriptedReply = { status: number; data: unknown } | 'networkError';

interface RecordedRequest {
  path?: string;
  query?: unknown;
  body?: Record<string, unknown>;
}

export const API_BASE_URL = 'http://127.0.0.1';

export function buildEntitlementReply(pro: boolean): ScriptedReply {
  const data: Schemas['Entitlement'] = {
    pro,
    slots: [],
    lastVerified: '2020-01-01T00:00:00Z',
  };
  return { status: 200, data };
}

export function buildFailureReply(
  status: number,
  code: Schemas['ErrorCode'],
): ScriptedReply {
  return { status, data: { code, message: `Message of ${code}` } };
}

/** The far end of axios in unit tests: it records requests, and answers as a test says. */
export class ScriptedServer {
  readonly requests: RecordedRequest[] = [];
  createReply: (
    request: RecordedRequest,
  ) => ScriptedReply | Promise<ScriptedReply> = () => 'networkError';

  constructor() {
    axios.defaults.adapter = config => this.answerRequest(config);
  }

  setReply(reply: ScriptedReply) {
    this.createReply = () => reply;
  }

  /** Leaves requests unanswered until the returned function is called. */
  delayReply() {
    let sendReply!: (reply: ScriptedReply) => void;
    const reply = new Promise<ScriptedReply>(resolve => (sendReply = resolve));
    this.createReply = () => reply;
    return sendReply;
  }

  private async answerRequest(config: InternalAxiosRequestConfig) {
    const request = {
      path: config.url,
      query: config.params,
      body: config.data && JSON.parse(config.data),
    };
    this.requests.push(request);
    const reply = await this.createReply(request);
    if (reply === 'networkError') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response = { ...reply, statusText: '', headers: {}, config };
    if (reply.status >= 400) {
      throw new AxiosError('Request failed', undefined, config, null, response);
    }
    return response;
  }
}
