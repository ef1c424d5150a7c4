import { reasonOf } from '../errors';
import {
    parseTakeout,
    parseXmp,
    type SidecarFacts,
    sidecarFinder,
    sidecarKind,
    type TakeoutFile,
    takeoutFolder,
} from '../sidecars';
import { inLanes } from './lanes';
import { type ImportFile, pathOf } from './report';

/** Lightroom's, with many masks, reach a few megabytes. */
const MAX_SIDECAR_BYTES = 20e6;

async function readSidecar<Parsed>(
    file: ImportFile,
    parse: (bytes: Uint8Array) => Parsed
): Promise<Parsed | Error> {
    if (file.byteSize > MAX_SIDECAR_BYTES) {
        return new Error(`It is larger than ${MAX_SIDECAR_BYTES / 1e6} MB`);
    }
    return file
        .bytes()
        .then(parse)
        .catch((error) => new Error(reasonOf(error)));
}

export interface Described extends SidecarFacts {
    /** Sidecars that belong to the photo but could not be read. */
    broken: { path: string; reason: string }[];
}

/** Reads Takeout's JSON now, as matching needs it, and each XMP file when its photo's turn comes. */
export async function describer(
    sidecars: ImportFile[],
    signal?: AbortSignal
): Promise<(photo: ImportFile) => Promise<Described>> {
    const takeout = new Map<ImportFile, TakeoutFile | Error>();
    const albumTitles = new Map<string, string>();
    const describedFolders = new Set<string>();
    const jsonFiles = sidecars.filter((file) => sidecarKind(file.name) === 'json');
    await inLanes(jsonFiles, signal, async (file) => {
        const parsed = await readSidecar(file, parseTakeout);
        takeout.set(file, parsed);
        if (parsed instanceof Error) return;
        if (parsed.kind === 'album') albumTitles.set(takeoutFolder(file.folder), parsed.title);
        if (parsed.kind === 'photo') describedFolders.add(takeoutFolder(file.folder));
    });
    const photoJson = (file?: ImportFile) => {
        const parsed = file && takeout.get(file);
        return parsed && !(parsed instanceof Error) && parsed.kind === 'photo' ? parsed : undefined;
    };
    const find = sidecarFinder(sidecars, (file) => photoJson(file)?.title);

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
        const fromJson = photoJson(json)?.facts;
        const fromXmp = read instanceof Error ? undefined : read;
        // The album's file is named in the user's language, so it is known by its company instead.
        const folder = takeoutFolder(photo.folder);
        const album = describedFolders.has(folder) ? albumTitles.get(folder) : undefined;
        return {
            sidecar: { ...fromJson?.sidecar, ...fromXmp?.sidecar },
            albums: [...(album ? [album] : []), ...(fromXmp?.albums ?? [])],
            isTrashed: fromJson?.isTrashed ?? false,
            broken,
        };
    };
}
