import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';

import { PYTHON_PATH } from '../../dev/scripts/paths';

/** Runs a fake on a free loopback port for the tests of one file. `url` is set in `beforeAll`. */
export function setUpFakeProcess(scriptName: 'api_server.py' | 'echo_server.py') {
  const fake = { url: '' };
  let child: ChildProcess;

  beforeAll(async () => {
    child = spawn(PYTHON_PATH, [path.join(__dirname, scriptName)], {
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const port = await new Promise((resolve, reject) => {
      child.stdout?.once('data', resolve);
      child.once('error', reject);
      child.once('exit', (code) => reject(new Error(`${scriptName} exited with code ${code}`)));
    });
    fake.url = `http://127.0.0.1:${String(port).trim()}`;
  });

  afterAll(() => void child.kill());

  return fake;
}
