// `npm test` runs every stage; `npm test -- server app` runs the ones named.
import { buildServer, buildWeb, install, run } from './steps.mjs';

const STAGES = {
    lint: () => run('npx biome ci --error-on-warnings'),
    types() {
        run('npx tsc');
        run('npx tsc', { cwd: 'mobile' });
    },
    server: () => run('npx vitest run'),
    app: () => run('npx jest', { cwd: 'mobile' }),
    native() {
        const bundles = '--platform ios --platform android --no-bytecode';
        run(`npx expo export ${bundles} --output-dir .cache/bundles`, { cwd: 'mobile' });
        run('npx expo prebuild --no-install --clean', { cwd: 'mobile', env: { CI: '1' } });
    },
    async browser() {
        await buildWeb();
        run('npx playwright test');
    },
    package: () => run('npx tsx testing/check-package.ts'),
};

await install();
await buildServer();
const asked = process.argv.slice(2);
for (const name of asked.length > 0 ? asked : Object.keys(STAGES)) {
    const startedAt = Date.now();
    console.log(`\n== ${name}`);
    await STAGES[name]();
    console.log(`== ${name} passed in ${Math.round((Date.now() - startedAt) / 1000)} s`);
}
