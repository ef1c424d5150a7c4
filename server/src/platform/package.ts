import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const require = createRequire(import.meta.url);
const root = dirname(require.resolve('#package.json'));

export const VERSION: string = require(join(root, 'package.json')).version;

/** A path inside the installed package or the checkout, the same from source and from `dist`. */
export const packagePath = (...parts: string[]): string => join(root, ...parts);

/** Where the build puts `<name>.worker.ts`. */
export const workerPath = (name: string): string => packagePath('dist', `${name}.worker.js`);
