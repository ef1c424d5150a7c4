import { selectionsOf } from '../batches';
import type { Client } from '../client';
import { reasonOf } from '../errors';
import type { ImportReport } from './report';

/** Adds to the user's own album of each title, making it if there is none. */
export async function fillAlbums(
    client: Client,
    idsByTitle: Map<string, Set<string>>,
    report: ImportReport
): Promise<void> {
    if (idsByTitle.size === 0) return;
    try {
        const { albums } = await client.albums.list();
        const own = albums.filter((album) => album.role === 'owner');
        for (const [title, members] of idsByTitle) {
            const { id } =
                own.find((album) => album.title === title) ??
                (await client.albums.create({ title }));
            for (const selection of selectionsOf([...members])) {
                await client.albums.addAssets({ id, selection });
            }
            report.albums++;
        }
    } catch (error) {
        report.stoppedBy = reasonOf(error);
    }
}
