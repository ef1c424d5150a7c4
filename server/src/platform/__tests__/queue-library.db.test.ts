import { expect, test, vi } from 'vitest';
import { seedAssets } from '../../../../testing/seed';
import { serverForTests } from '../../../../testing/server';

const server = serverForTests();

test('a library of several stretches is queued whole, and each asset once', async () => {
    const { context } = server;
    const anna = await server.addAccount();
    const ids = await seedAssets(context, anna.id, Array(2001).fill({}));
    const queue = vi.spyOn(context.jobs, 'queue').mockResolvedValue();
    await context.jobs.queueLibrary('thumbnail', 'all');
    expect(queue.mock.calls.flatMap(([, , some]) => some).sort()).toEqual(ids.sort());
});
