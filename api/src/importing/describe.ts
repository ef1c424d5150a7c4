import { addToGroup } from '../groups';
import {
    parseTakeout,
    parseXmp,
    type SidecarFacts,
    sidecarFinder,
    sidecarKind,
    type TakeoutFile,
    takeoutFolder,
} from '../sidecars';
import { readICloudLists } from './icloud';
import { inLanes } from './lanes';
import { isNamedAsVideo } from './names';
import { readSidecar } from './read-sidecar';
import { type ImportFile, type ImportReport, pathOf } from './report';

export interface Described extends SidecarFacts {
    /** Sidecars that belong to the photo but could not be read. */
    broken: { path: string; reason: string }[];
}

/** A video too large for a part is a download of its own: `GH010015-004.MP4` is part 4. */
const PART_NUMBER = /-\d{3}(?=\.\w+$)/;

/** Reads an export's JSON and lists now, as matching needs them, and each XMP file when its photo's turn comes. */
export async function describer(
    sidecars: ImportFile[],
    report: ImportReport,
    signal?: AbortSignal
): Promise<(photo: ImportFile) => Promise<Described>> {
    const takeout = new Map<ImportFile, TakeoutFile | Error>();
    const albumTitles = new Map<string, string>();
    const describedFolders = new Set<string>();
    const videosByTitle = new Map<string, ImportFile[]>();
    const jsonFiles = sidecars.filter((file) => sidecarKind(file.name) === 'json');
    report.unreadSidecars = jsonFiles.length;
    await inLanes(jsonFiles, signal, async (file) => {
        const parsed = await readSidecar(file, parseTakeout);
        report.unreadSidecars--;
        takeout.set(file, parsed);
        if (parsed instanceof Error) return;
        if (parsed.kind === 'album') albumTitles.set(takeoutFolder(file.folder), parsed.title);
        if (parsed.kind !== 'photo') return;
        describedFolders.add(takeoutFolder(file.folder));
        if (isNamedAsVideo(parsed.title)) addToGroup(videosByTitle, parsed.title, file);
    });
    const photoJson = (file?: ImportFile) => {
        const parsed = file && takeout.get(file);
        return parsed && !(parsed instanceof Error) && parsed.kind === 'photo' ? parsed : undefined;
    };
    const find = sidecarFinder(sidecars, (file) => photoJson(file)?.title);
    const fromICloud = await readICloudLists(sidecars);

    /** Its sidecars stay inside the parts, one in each of its folders. They must agree on the date. */
    function jsonOfLooseVideo({ name }: ImportFile): ImportFile[] {
        const title = name.replace(PART_NUMBER, '');
        const files = (title !== name && videosByTitle.get(title)) || [];
        const dates = new Set(files.map((file) => photoJson(file)?.facts.sidecar.takenAtUtc));
        return dates.size === 1 ? files : [];
    }

    /** The album's file is named in the user's language, so it is known by its company instead. */
    function albumsAt(file: ImportFile): string[] {
        const folder = takeoutFolder(file.folder);
        const title = describedFolders.has(folder) && albumTitles.get(folder);
        return title ? [title] : [];
    }

    return async (photo) => {
        const { json, xmp } = find(photo);
        const read = xmp && (await readSidecar(xmp, parseXmp));
        const broken = [
            { file: json, outcome: json && takeout.get(json) },
            { file: xmp, outcome: read },
        ].flatMap(({ file, outcome }) =>
            file && outcome instanceof Error
                ? { path: pathOf(file), reason: `${outcome.message}, so its photo went without it` }
                : []
        );
        const elsewhere = json ? [] : jsonOfLooseVideo(photo);
        const exported = photoJson(json ?? elsewhere[0])?.facts ?? fromICloud(photo);
        const fromXmp = read instanceof Error ? undefined : read;
        return {
            sidecar: { ...exported?.sidecar, ...fromXmp?.sidecar },
            albums: [
                ...[photo, ...elsewhere].flatMap(albumsAt),
                ...(exported?.albums ?? []),
                ...(fromXmp?.albums ?? []),
            ],
            isTrashed: exported?.isTrashed ?? false,
            broken,
        };
    };
}
