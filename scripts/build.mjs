// `npm run build`, or with `-- server` all but the web app.
import { buildServer, buildWeb, install } from './steps.mjs';

await install();
await buildServer();
if (process.argv[2] !== 'server') await buildWeb();
