import { runCommand } from './lib/command';
import { checkBundles } from './release/bundleChecks';
import { checkConfigs } from './release/configChecks';

/** Checks the native configuration of both variants, then the production bundles. */
void runCommand(() => {
    for (const runChecks of [checkConfigs, checkBundles]) {
        const results = runChecks();
        results.forEach(({ description, hasPassed }) => console.log(`${hasPassed ? 'pass' : 'FAIL'}  ${description}`));
        const failureCount = results.filter((result) => !result.hasPassed).length;
        if (failureCount > 0) throw new Error(`${failureCount} of ${results.length} checks failed`);
    }
});
