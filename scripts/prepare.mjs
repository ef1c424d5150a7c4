// npm runs this before it packs, and when it installs from a git address.
import { buildServer, buildWeb } from './steps.mjs';

if (!process.env.SKIP_PREPARE) {
    await buildServer();
    await buildWeb();
}
