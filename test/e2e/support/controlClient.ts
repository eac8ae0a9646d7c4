import { expect, type APIRequestContext } from '@playwright/test';

import type { Credentials } from './accounts';
import { ApiClient } from './apiClient';
import { CONTROL_URL } from './environment';

/** A database row by column name, such as `number` or `company_id`. */
export interface DatabaseRecord {
  id: string;
  model: string;
  [column: string]: unknown;
}

export interface TestUser extends DatabaseRecord, Credentials {
  name: string;
}

export interface TestCompany extends DatabaseRecord {
  name: string;
  customer_number: string;
  customer: TestUser;
  colleague: TestUser;
  manager: TestUser;
}

export interface Mail {
  subject: string;
  text: string;
}

// A notification is mailed 15 s after its cause, by a task that runs every 5 s.
const MAIL_TIMEOUT_MS = 30_000;

/** The client of test/e2e/server/control_api.py. */
export class ControlClient {
  private readonly client: ApiClient;

  constructor(request: APIRequestContext) {
    this.client = new ApiClient(request, CONTROL_URL);
  }

  createCompany() {
    return this.client.post<TestCompany>('/companies');
  }

  /**
   * Calls a factory under server/tests/, such as 'orders.factories.OrderFactory', with `fields`.
   * A field's value may be a record that this client returned.
   */
  createRecord<Columns = object>(factoryPath: string, fields: object = {}) {
    return this.client.post<DatabaseRecord & Columns>(`/records/${factoryPath}`, fields);
  }

  /** Returns the mail sent to `recipient`, oldest first. */
  readMail(recipient: string) {
    return this.client.get<Mail[]>(`/mail?${new URLSearchParams({ recipient })}`);
  }

  /** Waits until `recipient` has mail, and returns the newest. */
  async waitForMail(recipient: string) {
    await expect
      .poll(() => this.readMail(recipient), { timeout: MAIL_TIMEOUT_MS })
      .not.toHaveLength(0);
    return (await this.readMail(recipient)).at(-1)!;
  }
}
