import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { chromium, type Browser } from '@playwright/test';
import type { Language } from '@/api/schema';
import { REPOSITORY_DIRECTORY } from '../../dev/stack/paths';
import { findChromium } from '../../dev/stack/prerequisites';
import { exportWebApp } from '../../dev/stack/webApp';
import { applyVariant, captureScene, listVariants } from './captureScene';
import { openScene } from './openScene';
import type { Scene } from './scene';
import { SCENES } from './scenes';
import { startSceneServer } from './sceneServer';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots');
const BUNDLE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'dist');
const LANGUAGES = ['en', 'nb'] as const;

// --scene and --variant are regular expressions: --scene '^alarm-' --variant 'nb-320'
const { values: options } = parseArgs({
  options: {
    scene: { type: 'string', default: '' },
    variant: { type: 'string', default: '' },
    'skip-export': { type: 'boolean', default: false },
  },
});

function selectScenes() {
  return Object.entries(SCENES).filter(([name]) => name.match(options.scene));
}

function selectVariants(language: Language) {
  return listVariants(language).filter(({ name }) => name.match(options.variant));
}

/** Takes scenes from the shared `queue` until it is empty. One page keeps the bundle cached. */
async function runWorker(browser: Browser, language: Language, queue: [string, Scene][]) {
  const server = await startSceneServer(BUNDLE_DIRECTORY);
  const page = await browser.newPage({
    locale: language,
    timezoneId: 'Europe/Oslo',
    reducedMotion: 'reduce',
  });
  const session = await page.context().newCDPSession(page);
  for (let entry = queue.shift(); entry; entry = queue.shift()) {
    const [name, scene] = entry;
    try {
      for (const [index, variant] of selectVariants(language).entries()) {
        await applyVariant(page, session, variant);
        if (index === 0) await openScene(page, server, scene, language);
        await captureScene(page, path.join(OUTPUT_DIRECTORY, variant.name, name));
      }
      console.log(`Captured ${name} (${language})`);
    } catch (error) {
      console.error(`Failed to capture ${name} (${language}): ${String(error)}`);
      process.exitCode = 1;
    }
  }
  await page.close();
  await server.stopServer();
}

async function captureScreenshots() {
  const languages = LANGUAGES.filter((language) => selectVariants(language).length > 0);
  if (languages.length === 0) throw new Error(`No variant matches --variant ${options.variant}`);
  if (selectScenes().length === 0) throw new Error(`No scene matches --scene ${options.scene}`);
  if (!options['skip-export']) await exportWebApp(BUNDLE_DIRECTORY);

  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const language of languages) {
    const queue = selectScenes();
    const workerCount = Math.min(availableParallelism(), queue.length);
    await Promise.all(
      Array.from({ length: workerCount }, () => runWorker(browser, language, queue)),
    );
  }
  await browser.close();
}

void captureScreenshots();
