import { expect } from '@playwright/test';
import { test as base } from './fixtures';
import { startGoProgram } from './goProgram';

/** A running server/dev: the real server on a PostgreSQL database of its own. */
export class DevServer {
  private constructor(
    /** The `apiUrl` of a launch. */
    readonly url: string,
    /** Also drops the database. */
    readonly stop: () => Promise<void>,
  ) {}

  static async start() {
    const { readyMatch, stop } = await startGoProgram('server/dev', {
      args: ['--temporary-database'],
      env: { LISTEN_ADDRESS: '127.0.0.1:0' },
      readyPattern: /Server at (\S+),/,
    });
    return new DevServer(readyMatch[1], stop);
  }

  /** Returns the codes that were sent to `email`, newest first. */
  async listSignInCodes(email: string): Promise<string[]> {
    const response = await fetch(`${this.url}/dev/messages`);
    const messages = (await response.json()) as {
      recipient: string;
      code: string;
    }[];
    return messages
      .filter(({ recipient }) => recipient === email)
      .map(({ code }) => code);
  }

  /** Takes stand-ins down. One that is not named comes back up. */
  async setOutages(outages: {
    isStoreDown?: boolean;
    isWeatherDown?: boolean;
  }) {
    const response = await fetch(`${this.url}/dev/outages`, {
      method: 'PUT',
      body: JSON.stringify(outages),
    });
    expect(response.status).toBe(204);
  }
}

/** The usual fixtures, and `server`. */
export const test = base.extend<{ server: DevServer }>({
  server: async ({}, provide) => {
    const server = await DevServer.start();
    await provide(server);
    await server.stop();
  },
});
