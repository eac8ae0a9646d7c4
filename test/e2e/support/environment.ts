import path from 'node:path';

import { DEV_DIRECTORY } from '../../../dev/scripts/paths';

/** A run uses this port and the next two. Runs with different values share no state. */
export const APP_PORT = Number(process.env.E2E_PORT_BASE ?? 8100);
export const API_PORT = APP_PORT + 1;
export const CONTROL_PORT = APP_PORT + 2;

export const APP_URL = `http://127.0.0.1:${APP_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const CONTROL_URL = `http://127.0.0.1:${CONTROL_PORT}`;

const RUN_DIRECTORY = path.join(DEV_DIRECTORY, 'dist', String(APP_PORT));
export const EXPORT_DIRECTORY = path.join(RUN_DIRECTORY, 'app');
export const STATE_DIRECTORY = path.join(RUN_DIRECTORY, 'server');
