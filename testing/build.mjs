// Worker processes and commands run from `dist`, also in tests.
export { buildServer as setup } from '../scripts/steps.mjs';
