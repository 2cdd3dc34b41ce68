import { defineConfig } from '@playwright/test';
import { createBaseConfig } from './support/baseConfig';

// React reports its warnings only in a development-mode bundle.
export default defineConfig(createBaseConfig('e2e', ['--dev']), {
    testDir: 'tests',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    use: { screenshot: 'only-on-failure' },
});
