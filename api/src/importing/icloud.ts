import { addToGroup } from '../groups';
import { parseICloudList, type SidecarFacts, sidecarKind, tidyTitle } from '../sidecars';
import { readSidecar } from './read-sidecar';
import { type ImportFile, pathOf } from './report';

/** Reads the lists in Apple's copy of iCloud Photos, which describe a folder of photos each. */
export async function readICloudLists(
    sidecars: ImportFile[]
): Promise<(photo: ImportFile) => SidecarFacts | undefined> {
    const factsByPath = new Map<string, SidecarFacts>();
    const namesakes = new Map<string, number>();
    const titlesByName = new Map<string, string[]>();
    for (const file of sidecars.filter(({ name }) => sidecarKind(name) === 'csv')) {
        const list = await readSidecar(file, parseICloudList);
        if (list instanceof Error || list.kind === 'other') continue;
        if (list.kind === 'album') {
            const title = tidyTitle(file.name.slice(0, -'.csv'.length).normalize('NFC'));
            if (title) for (const name of list.names) addToGroup(titlesByName, name, title);
            continue;
        }
        for (const [name, facts] of list.photos) {
            const path = pathOf({ folder: file.folder.normalize('NFC'), name });
            if (!factsByPath.has(path)) namesakes.set(name, (namesakes.get(name) ?? 0) + 1);
            factsByPath.set(path, facts);
        }
    }
    return (photo) => {
        const facts = factsByPath.get(pathOf(photo).normalize('NFC'));
        const name = photo.name.normalize('NFC');
        // An album lists bare names, and a camera's counter repeats. A guess could share the wrong photo.
        const albums = namesakes.get(name) === 1 ? titlesByName.get(name) : undefined;
        return facts && { ...facts, albums: albums ?? [] };
    };
}
