import axios from 'axios';

import { setUpFakeProcess } from './fakeProcess';

export const CREDENTIALS = { email: 'dana@bakery.example', password: 'correct-password' };

export type Fault = { delayMs: number } | { drop: true } | { status: number };

/** Runs the Flask fake, and fails each test in which it sent a response outside openapi.yaml. */
export function setUpFakeApi() {
  const fake = setUpFakeProcess('api_server.py');
  const sendCommand = (name: string, body: object) =>
    axios.post(`${fake.url}/control/${name}`, body, { proxy: false });
  const getLog = async (): Promise<{ requests: string[]; violations: string[] }> =>
    (await axios.get(`${fake.url}/control/log`, { proxy: false })).data;

  beforeEach(() => sendCommand('reset', {}));
  afterEach(async () => expect((await getLog()).violations).toEqual([]));

  return {
    getUrl: () => fake.url,
    setFaults: (faultsByPath: Record<string, Fault>) => sendCommand('faults', faultsByPath),
    revokeTokens: (...kinds: ('access' | 'refresh')[]) => sendCommand('revoke', kinds),
    countRequests: async (line: string) =>
      (await getLog()).requests.filter((request) => request === line).length,
  };
}
