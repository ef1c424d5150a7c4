import { buildServer, buildWeb, install } from './steps.mjs';

await install();
await buildServer();
await buildWeb();
// npm runs scripts in the package's folder, but a path that the user typed starts from theirs.
process.chdir(process.env.INIT_CWD ?? '.');
process.argv.splice(2, 0, 'serve');
await import('../dist/gallery.js');
