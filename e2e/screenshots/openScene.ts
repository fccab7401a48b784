import type { Page } from '@playwright/test';
import { createInstance, type ParseKeys } from 'i18next';
import type { Language } from '@/api/schema';
import { en } from '@/i18n/en';
import { nb } from '@/i18n/nb';
import { createApiHandlers } from './data/apiHandlers';
import type { Scene, Step } from './scene';
import type { SceneServer } from './sceneServer';

/** Issued in the far future, so the app neither renews nor discards it. */
const TOKEN = `header.${btoa(JSON.stringify({ iat: 4e9, exp: 5e9 }))}.signature`;

const i18n = createInstance();
void i18n.init({ resources: { en: { translation: en }, nb: { translation: nb } } });

/** Matches a label that starts with `text`, in which a `{{placeholder}}` matches anything. */
function createLabelPattern(text: string): RegExp {
  const escapedText = text.replace(/[.?+*()]/g, '\\$&').replace(/{{.*?}}/g, '.+');
  return new RegExp(`^${escapedText}($|[\\s,:])`);
}

function pressControl(page: Page, name: RegExp): Promise<void> {
  // Sheets and dialogs are last in the document.
  return page.getByRole('button', { name }).or(page.getByRole('radio', { name })).last().click();
}

function runStep(page: Page, step: Step, language: Language): Promise<void> {
  const getPattern = (key: ParseKeys) =>
    createLabelPattern(i18n.getResource(language, 'translation', key));

  if (typeof step === 'string') return pressControl(page, getPattern(step));
  if ('pressText' in step) return pressControl(page, new RegExp(step.pressText));
  if ('openTab' in step) {
    return page.getByRole('tab', { name: getPattern(`dashboard.tabs.${step.openTab}`) }).click();
  }
  if ('fillField' in step) {
    return page.getByRole('textbox', { name: getPattern(step.fillField) }).fill(step.text);
  }
  return page.getByText(getPattern(step.waitForText)).filter({ visible: true }).first().waitFor();
}

async function waitForContent(page: Page, language: Language): Promise<void> {
  const t = i18n.getFixedT(language);
  const skeleton = page.getByRole('progressbar', { name: t('common.loading') }).first();
  await page.getByRole('heading').first().waitFor();
  await skeleton.waitFor({ state: 'hidden' });
  if (await page.getByText(t('errors.unexpected'), { exact: true }).isVisible()) {
    throw new Error('The screen shows its error boundary');
  }
}

/** Launches the app with empty storage and brings it into the state of `scene`. */
export async function openScene(page: Page, server: SceneServer, scene: Scene, language: Language) {
  // A static file of the same origin unloads the app, which would otherwise rewrite its cache.
  await page.goto(`${server.origin}/metadata.json`);
  await page.evaluate(
    (token) => {
      localStorage.clear();
      if (token) localStorage.setItem('varde.token', token);
    },
    scene.isSignedOut ? null : TOKEN,
  );
  server.resetApi(createApiHandlers(scene, language));
  await page.goto(server.appUrl + (scene.areNotificationsDenied ? '&notifications=denied' : ''));
  await page.locator('#root .bg-background').first().waitFor();

  for (const step of scene.steps ?? []) await runStep(page, step, language);
  if (!scene.isLoading) await waitForContent(page, language);
  if (scene.isOffline) {
    server.rejectConnections();
    await runStep(page, { waitForText: 'common.connection.offline' }, language);
  }
}
