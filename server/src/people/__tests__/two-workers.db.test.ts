import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { createSandbox } from '../../../../testing/environment';
import { seedAssets } from '../../../../testing/seed';
import { prepareFirstAdmin } from '../../accounts/first-admin';
import { FACE_DIMENSIONS } from '../../models/faces/embedding';
import { readConfig } from '../../platform/config';
import { openContext } from '../../platform/context';
import { runJobs } from '../../platform/jobs/runner';
import { saveFaces } from '../detection';
import { groupingJob } from '../grouping/job';
import { listPeople } from '../queries';

/** Each person has an axis of their own, and each photo leans a little towards another. */
function faceOf(person: number, photo: number) {
    const vector = new Float32Array(FACE_DIMENSIONS);
    [vector[person], vector[10 + photo]] = [0.96, 0.28];
    return { vector, clarity: 1, box: { x: 0.1, y: 0.1, width: 0.5, height: 0.5 } };
}

test('two workers that group faces at once make each person once', async () => {
    const sandbox = await createSandbox();
    const config = readConfig({ data: sandbox.dataDir }, sandbox.env);
    const workers = [await openContext(config), await openContext(config)];
    const [{ db, jobs }] = workers;
    await prepareFirstAdmin(workers[0]);
    const owner = await db.read.selectFrom('users').select('id').executeTakeFirstOrThrow();
    const ids = await seedAssets(workers[0], owner.id, Array(24).fill({}));

    // The first to plan waits for the other, so that both are sure to plan from one state.
    const planned = new Set();
    for (const worker of workers) {
        const kind = groupingJob(worker, 'sface');
        worker.jobs.kinds.set(kind.name, {
            ...kind,
            async run(asset, signal) {
                const save = await kind.run(asset, signal);
                planned.add(worker);
                while (planned.size < 2 && !signal.aborted) await sleep(10);
                return save;
            },
        });
    }
    await db.write(async (tx) => {
        for (const [at, id] of ids.entries())
            await saveFaces(tx, id, 'sface', [faceOf(at % 3, at)]);
        await jobs.queue(tx, 'faceCluster', ids);
    });
    const stops = workers.map(runJobs);
    onTestFinished(async () => {
        await Promise.all(stops.map((stop) => stop()));
        await Promise.all(workers.map((worker) => worker.db.close()));
        await sandbox.remove();
    });

    await expect.poll(() => db.read.selectFrom('jobs').select('state').execute()).toEqual([]);
    const people = await listPeople(db.read, owner.id, true);
    expect(people.map(({ photoCount }) => photoCount)).toEqual([8, 8, 8]);
});
