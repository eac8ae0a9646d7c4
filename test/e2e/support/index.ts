export { expect } from '@playwright/test';

export { findAccessibilityViolations } from './accessibility';
export { getCredentials } from './accounts';
export type { ApiClient } from './apiClient';
export { signInWithForm } from './app';
export type { ControlClient, TestCompany } from './controlClient';
export { API_URL } from './environment';
export { test } from './fixtures';
export { dropSockets, goOffline, goOnline } from './network';
export { failRequests, holdRequests } from './requests';
