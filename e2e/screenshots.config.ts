import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';
import type { AppOptions } from './support/fixtures';

const VIEWPORTS = {
  small: { width: 360, height: 640 },
  large: { width: 430, height: 932 },
};

export default defineConfig<AppOptions>(baseConfig, {
  testDir: 'screenshots',
  testMatch: '*.screenshots.ts',
  timeout: 240_000,
  projects: (['en', 'ar'] as const).flatMap(language =>
    (['light', 'dark'] as const).flatMap(colorScheme =>
      Object.entries(VIEWPORTS).map(([size, viewport]) => ({
        name: `${language}-${colorScheme}-${size}`,
        use: { language, colorScheme, viewport, deviceScaleFactor: 1.5 },
      })),
    ),
  ),
});
