import { defineConfig } from '@playwright/test';
import { createBaseConfig } from '../support/baseConfig';

export default defineConfig(createBaseConfig('screenshots'), {
    fullyParallel: true,
    workers: '100%',
    reporter: 'dot',
    use: { deviceScaleFactor: 2 },
});
