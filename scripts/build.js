// Builds the app's web build and the web pages, where they are missing or their sources have changed.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { ROOT, exportApp } from './expo.js';

const COMMON_SOURCES = ['packages/shared/src', 'package-lock.json'];

const BUILDS = [
    {
        name: 'the app for the web',
        output: 'apps/mobile/dist',
        sources: [
            'apps/mobile/src',
            'apps/mobile/public',
            'apps/mobile/assets',
            'apps/mobile/app.json',
            'apps/mobile/index.js',
            'apps/mobile/metro.config.js',
        ],
        run: () => exportApp(['web'], 'dist'),
    },
    {
        name: 'the console and the pay page',
        output: 'apps/web/dist',
        sources: ['apps/web/src', 'apps/web/index.html', 'apps/web/vite.config.js'],
        run: () =>
            spawnSync('npm run --silent build -w apps/web', {
                cwd: ROOT,
                shell: true,
                stdio: 'inherit',
            }).status,
    },
];

function filesUnder(path) {
    if (/\.\w+$/.test(path)) return [join(ROOT, path)];
    return readdirSync(join(ROOT, path), { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => join(entry.parentPath, entry.name))
        .sort();
}

function fingerprint(sources) {
    const sum = createHash('sha256');
    for (const file of sources.flatMap(filesUnder).filter(existsSync))
        sum.update(readFileSync(file));
    return sum.digest('hex');
}

function compress(folder) {
    for (const file of filesUnder(folder).filter((name) => /\.(js|css|ttf)$/.test(name))) {
        const bytes = readFileSync(file);
        writeFileSync(`${file}.br`, brotliCompressSync(bytes));
        writeFileSync(`${file}.gz`, gzipSync(bytes));
    }
}

for (const { name, output, sources, run } of BUILDS) {
    const stamp = join(ROOT, output, '.sources');
    const current = fingerprint([...sources, ...COMMON_SOURCES]);
    if (existsSync(stamp) && readFileSync(stamp, 'utf8') === current) continue;
    console.error(`Building ${name}…`);
    if (run() !== 0) process.exit(1);
    compress(output);
    writeFileSync(stamp, current);
}
