import { CONTEXT_OPTIONS } from './options.js';
import { test as base, expect } from '@playwright/test';
import { createClinic } from '../../../dev/clinic/createClinic.js';
import { seedClinic } from '../../../dev/seed/index.js';

// Chromium logs every refused or offline request, and Firestore logs a lost connection.
const EXPECTED_ERRORS = /Failed to load resource|Could not reach Cloud Firestore backend/;

export const signIn = async (page, { email, password }) => {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByLabel('Password', { exact: true })).toBeHidden();
};

export const openPage = async (context, user, path = '/') => {
  const page = await context.newPage();
  if (user) {
    await page.goto('/');
    await signIn(page, user);
  }
  if (!user || path !== '/') await page.goto(path);
  return page;
};

const testWithApp = base.extend({
  /** `openApp(user, { path, ...contextOptions })` opens a new phone; a null user is signed out. */
  openApp: async ({ browser }, provide) => {
    const contexts = [];
    const errors = [];
    await provide(async (user, { path, ...options } = {}) => {
      const context = await browser.newContext({ ...CONTEXT_OPTIONS, ...options });
      contexts.push(context);
      context.on('weberror', webError => errors.push(webError.error().stack));
      context.on('console', message => {
        const text = message.text();
        if (message.type() === 'error' && !EXPECTED_ERRORS.test(text)) errors.push(text);
      });
      return openPage(context, user, path);
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(errors, 'unexpected console errors').toEqual([]);
  },
});

// Playwright reads a fixture's dependencies from its first parameter, which must be a pattern.
const provideEmptyClinic = async ({}, provide) => {
  const clinic = createClinic();
  await clinic.deleteAllData();
  await provide(clinic);
  await clinic.close();
};

/** Every test starts from an empty database. */
export const test = testWithApp.extend({ clinic: [provideEmptyClinic, { auto: true }] });

/** All tests share one sample clinic. */
export const sampleTest = testWithApp.extend({
  clinic: [provideEmptyClinic, { scope: 'worker' }],
  sample: [
    async ({ clinic }, provide) => provide(await seedClinic(clinic)),
    { scope: 'worker', timeout: 180_000 },
  ],
});

export { expect };
