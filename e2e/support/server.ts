import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Exports the dev entry for the web and returns its files by URL path. */
function exportDevEntry(exportFlags: string[]): Map<string, Buffer> {
    const outputDirectory = mkdtempSync(path.join(tmpdir(), 'centline-web-'));
    const cliArguments = ['export', '--platform', 'web', '--output-dir', outputDirectory, ...exportFlags];
    try {
        execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
            cwd: path.resolve(__dirname, '../../dev'),
            stdio: 'inherit',
        });
        return new Map(
            readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
                .filter((filePath) => statSync(path.join(outputDirectory, filePath)).isFile())
                .map((filePath) => [`/${filePath.replaceAll(path.sep, '/')}`, readFileSync(path.join(outputDirectory, filePath))])
        );
    } finally {
        rmSync(outputDirectory, { recursive: true, force: true });
    }
}

const filesByPath = exportDevEntry(process.argv.slice(2));

// A path that names no file is a route of the app.
const server = createServer((request, response) => {
    const [urlPath] = (request.url ?? '/').split('?');
    const file = filesByPath.get(urlPath);
    if (file) response.writeHead(200, { 'Cache-Control': 'max-age=3600' }).end(file);
    else response.writeHead(200, { 'Content-Type': 'text/html' }).end(filesByPath.get('/index.html'));
});

server.listen(0, '127.0.0.1', () => console.log(`Serving http://127.0.0.1:${(server.address() as AddressInfo).port}/`));
