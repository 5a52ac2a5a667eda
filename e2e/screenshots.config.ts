import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';
import type { Display } from './support/phone';

const LANGUAGES = ['en', 'ar'] as const;
const COLOR_SCHEMES = ['light', 'dark'] as const;
const VIEWPORTS = {
  small: { width: 360, height: 640 },
  large: { width: 430, height: 932 },
};

export default defineConfig<Display>(baseConfig, {
  testDir: 'screenshots',
  testMatch: '*.screenshots.ts',
  timeout: 240_000,
  use: { deviceScaleFactor: 1.5 },
  projects: LANGUAGES.flatMap(language => [
    ...COLOR_SCHEMES.flatMap(colorScheme =>
      Object.entries(VIEWPORTS).map(([size, viewport]) => ({
        name: `${language}-${colorScheme}-${size}`,
        use: { language, colorScheme, viewport },
      })),
    ),
    {
      name: `${language}-large-text`,
      use: { language, fontScale: 1.3, viewport: VIEWPORTS.small },
    },
  ]),
});
