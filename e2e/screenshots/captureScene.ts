import type { CDPSession, Page } from '@playwright/test';
import type { Language } from '@/api/schema';

const DISPLAYS = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];
const COLOR_SCHEMES = ['light', 'dark'] as const;
const MAX_PAGE_COUNT = 4;
const LAYOUT_DELAY_MS = 250;
const HIDDEN_DEV_PANEL_STYLE = '[data-testid="dev-panel-handle"] { display: none }';

export function listVariants(language: Language) {
  return DISPLAYS.flatMap(({ viewport, insets }) =>
    COLOR_SCHEMES.map((colorScheme) => ({
      name: `${language}-${viewport.width}-${colorScheme}`,
      viewport,
      insets,
      colorScheme,
    })),
  );
}

type Variant = ReturnType<typeof listVariants>[number];

export async function applyVariant(
  page: Page,
  session: CDPSession,
  { viewport, insets, colorScheme }: Variant,
) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Runs in the browser. Returns false when the topmost scroll view has no page at `pageIndex`. */
function scrollToPage(pageIndex: number): boolean {
  const overlap = 40;
  let view = document.elementFromPoint(innerWidth / 2, innerHeight * 0.4);
  while (view && getComputedStyle(view).overflowY !== 'auto') view = view.parentElement;
  if (!view) return pageIndex === 0;
  const previousOffset = view.scrollTop;
  view.scrollTop = pageIndex * (view.clientHeight - overlap);
  return pageIndex === 0 || view.scrollTop - previousOffset > overlap;
}

/** Writes `<pathPrefix>.1.png`, and a further file for each page below the fold. */
export async function captureScene(page: Page, pathPrefix: string) {
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
    if (!(await page.evaluate(scrollToPage, pageIndex))) return;
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    const path = `${pathPrefix}.${pageIndex + 1}.png`;
    await page.screenshot({ path, style: HIDDEN_DEV_PANEL_STYLE });
  }
}
