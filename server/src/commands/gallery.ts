#!/usr/bin/env node
import { InvalidArgumentError, Option, program } from 'commander';
import { DEFAULT_PORT } from '../platform/config';
import { VERSION } from '../platform/package';
import { Problem } from '../platform/problem';

function portNumber(text: string): number {
    if (/^\d+$/.test(text) && Number(text) <= 65_535) return Number(text);
    throw new InvalidArgumentError('A port is a number up to 65535.');
}

program
    .name('gallery')
    .description('A photo and video library that you run yourself')
    .version(VERSION);

// Each command loads only its own code, which keeps the start quick.
program
    .command('serve')
    .description('run the server and its web app')
    .option('--data <dir>', 'the folder that holds the library (default: your user data folder)')
    .option('--port <number>', 'the port to listen on', portNumber, DEFAULT_PORT)
    .option('--host <address>', 'the address to listen on; 0.0.0.0 lets phones in', '127.0.0.1')
    .addOption(
        new Option('--role <role>', 'answer requests, run jobs, or both')
            .choices(['api', 'worker', 'all'])
            .default('all')
    )
    .action(async (flags) => (await import('./serve')).serve(flags));

const serverOption = new Option('--server <url>', "the server's address").default(
    `http://127.0.0.1:${DEFAULT_PORT}`
);

program
    .command('import')
    .description('add photos and videos from files, folders and Google Takeout zips')
    .argument('<path...>')
    .addOption(serverOption)
    .option('--restore-deleted', 'also bring back photos that you deleted from the library')
    .addHelpText('after', '\nSigns in with GALLERY_EMAIL and GALLERY_PASSWORD, or asks.')
    .action(async (paths, flags) => (await import('./import')).importPaths(paths, flags));

await program.parseAsync().catch((error) => {
    console.error(error instanceof Problem ? error.message : error);
    process.exit(1);
});
