import { expect, test } from 'vitest';
import { makeJpeg } from '../../../../testing/pictures';
import { serverForTests } from '../../../../testing/server';

const server = serverForTests();

test('a photo gets its date and its pictures', async () => {
    const { api, fetch } = await server.addAccount();
    const photo = await makeJpeg({ takenAt: '2019-03-21T11:04:22' });
    const { id } = await api.upload(photo, { fileName: 'a.jpg' });
    await server.jobsDone();
    expect(await api.assets.get({ id })).toMatchObject({
        takenAt: '2019-03-21T11:04:22',
        width: 400,
    });
    expect((await fetch(`/api/assets/${id}/thumbnail`)).status).toBe(200);
});
