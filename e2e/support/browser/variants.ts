import type { Page } from '@playwright/test';
import { enlargeText } from './states';

declare global {
  interface Window {
    /** Set by dev/preview/main.tsx. */
    i18n: { changeLanguage(language: string): Promise<unknown> };
  }
}

export const VIEWPORTS = {
  390: { width: 390, height: 844 },
  320: { width: 320, height: 640 },
};

const STANDARD_VARIANTS = [VIEWPORTS[390], VIEWPORTS[320]].flatMap(viewport =>
  (['en', 'zh'] as const).flatMap(language =>
    (['light', 'dark'] as const).map(colorScheme => ({
      name: `${colorScheme}-${language}-${viewport.width}`,
      colorScheme,
      language,
      viewport,
      hasLargeText: false,
    })),
  ),
);

// Large text is last, because it cannot be undone.
const VARIANTS = [
  ...STANDARD_VARIANTS,
  {
    name: 'large-en-320',
    colorScheme: 'light',
    language: 'en',
    viewport: VIEWPORTS[320],
    hasLargeText: true,
  } as const,
];

export type Variant = (typeof VARIANTS)[number];

/** Parses a list such as `light-en-390,dark-zh-320`. No list means every variant. */
export function parseVariants(names: string | undefined): Variant[] {
  if (!names) {
    return VARIANTS;
  }
  return names.split(',').map(name => {
    const variant = VARIANTS.find(candidate => candidate.name === name);
    if (!variant) {
      const validNames = VARIANTS.map(candidate => candidate.name).join(', ');
      throw new Error(`Unknown variant "${name}". Expected: ${validNames}`);
    }
    return variant;
  });
}

export async function applyVariant(page: Page, variant: Variant) {
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.setViewportSize(variant.viewport);
  await page.evaluate(async language => {
    await window.i18n.changeLanguage(language);
  }, variant.language);
  if (variant.hasLargeText) {
    await enlargeText(page);
  }
}
