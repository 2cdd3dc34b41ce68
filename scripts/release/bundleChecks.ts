import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { checkEqual, type CheckResult } from './checkResult';
import { PROJECT_ROOT, runExpoCli } from './expoCli';

const PLATFORMS = ['ios', 'android'];
const TEST_ONLY_SOURCE_PATTERN = /^(dev|test|e2e|scripts)\/|^(app|src)\/(.+\/)?__tests__\//;
/** Their presence shows that the source paths have the form that the pattern expects. */
const REQUIRED_SOURCES = ['index.ts', 'app/_layout.tsx', 'src/services/device/deviceServices.ts'];

/** Exports the production entry, and reads each bundle's modules from its source map. */
export function checkBundles(): CheckResult[] {
    const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'centline-export-'));
    try {
        exportBundles(outputDirectory);
        return PLATFORMS.flatMap((platform) => checkSources(platform, readSources(outputDirectory, platform)));
    } finally {
        fs.rmSync(outputDirectory, { recursive: true, force: true });
    }
}

function exportBundles(outputDirectory: string): void {
    const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    // React Native ships no Hermes compiler for Linux on Arm.
    const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
    runExpoCli([
        'export',
        ...platformArguments,
        ...bytecodeArguments,
        '--source-maps',
        '--max-workers',
        '2',
        '--output-dir',
        outputDirectory,
    ]);
}

/** Returns the paths relative to the project root. */
function readSources(outputDirectory: string, platform: string): string[] {
    const metadata = JSON.parse(fs.readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
    const sourceMapPath = path.join(outputDirectory, `${metadata.fileMetadata[platform].bundle}.map`);
    const sources: string[] = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8')).sources;
    return sources.map((source) => source.replace(PROJECT_ROOT, '').replaceAll('\\', '/').replace(/^\//, ''));
}

function checkSources(platform: string, sources: string[]): CheckResult[] {
    const missingSources = REQUIRED_SOURCES.filter((source) => !sources.includes(source));
    const testOnlySources = sources.filter((source) => TEST_ONLY_SOURCE_PATTERN.test(source));
    return [
        checkEqual(`${platform} bundle: missing entry modules`, missingSources, []),
        checkEqual(`${platform} bundle: development or test modules among ${sources.length}`, testOnlySources, []),
    ];
}
