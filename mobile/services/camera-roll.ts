import { File } from 'expo-file-system';
import {
    Album,
    Asset,
    AssetField,
    type AssetMetadata,
    addListener,
    type GranularPermission,
    getPermissionsAsync,
    MediaSubtype,
    MediaType,
    type PermissionResponse,
    presentPermissionsPicker,
    Query,
    requestPermissionsAsync,
} from 'expo-media-library';
import { Platform } from 'react-native';
import { type CameraRoll, type LocalFile, type RollItem, WHOLE_ROLL } from './phone-types';

export type Access = 'all' | 'limited' | 'denied' | 'unasked';

export interface PhoneAlbum {
    id: string;
    title: string;
}

const MEDIA: GranularPermission[] = ['photo', 'video'];

/** Where the library exports a slow-motion video, anew at each call. */
const EXPORTS_FOLDER = '/MediaLibraryUriExtractorDirectory/';

function toAccess({ granted, status, accessPrivileges }: PermissionResponse): Access {
    if (!granted) return status === 'undetermined' ? 'unasked' : 'denied';
    return accessPrivileges === 'limited' ? 'limited' : 'all';
}

export const photoAccess = async (): Promise<Access> =>
    toAccess(await getPermissionsAsync(false, MEDIA));

/** On Android this asks for media location too, without which the files come with no GPS. */
export const askForPhotoAccess = async (): Promise<Access> =>
    toAccess(await requestPermissionsAsync(false, MEDIA));

export const chooseMorePhotos = (): Promise<void> => presentPermissionsPicker();

export const watchCameraRoll = (onChange: () => void): { remove(): void } => addListener(onChange);

export async function listPhoneAlbums(): Promise<PhoneAlbum[]> {
    const titled = (await Album.getAll()).map(async (album) => ({
        id: album.id,
        title: await album.getTitle().catch(() => 'Untitled'),
    }));
    const albums = (await Promise.all(titled)).sort((a, b) => a.title.localeCompare(b.title));
    return [{ id: WHOLE_ROLL, title: 'All photos and videos' }, ...albums];
}

/** iOS ends a video's address with a fragment, which is no part of its path. */
export const originalUri = async (id: string): Promise<string> =>
    (await new Asset(id).getUri()).replace(/#.*/, '');

function toItem(asset: AssetMetadata): RollItem {
    const { id, filename, width, height, duration, creationTime, modificationTime } = asset;
    return {
        id,
        fileName: filename || 'Untitled',
        isVideo: asset.mediaType === MediaType.VIDEO,
        createdAt: creationTime ?? 0,
        modifiedAt: modificationTime ?? 0,
        ratio: width && height ? Math.round((width / height) * 100) / 100 : 1,
        durationSec: duration ? duration / 1000 : null,
    };
}

const localFile = (uri: string): LocalFile => ({ uri, byteSize: new File(uri).size });

/** The library gives no video both for a plain photo and when iCloud has failed to deliver one. */
async function motionUriOf(id: string): Promise<string | undefined> {
    if (Platform.OS !== 'ios') return undefined;
    const asset = new Asset(id);
    if (!(await asset.getMediaSubtypes()).includes(MediaSubtype.LIVE_PHOTO)) return undefined;
    const uri = await asset.getLivePhotoVideoUri();
    if (!uri) throw new Error('The video of this Live Photo could not be read');
    return uri;
}

export const cameraRoll: CameraRoll = {
    async list(albumId) {
        const access = await photoAccess();
        if (access === 'denied' || access === 'unasked') return [];
        let query = new Query().within(AssetField.MEDIA_TYPE, [MediaType.IMAGE, MediaType.VIDEO]);
        if (albumId !== WHOLE_ROLL) {
            const album = (await Album.getAll()).find((each) => each.id === albumId);
            if (!album) return [];
            query = query.album(album);
        }
        // In one call: pages go by offset, and would shift as photos arrive.
        return (await query.exeForMetadata()).map(toItem);
    },

    async open(id) {
        const uri = await originalUri(id);
        const motionUri = await motionUriOf(id);
        return {
            file: localFile(uri),
            motion: motionUri ? localFile(motionUri) : undefined,
            async close() {
                if (motionUri) new File(motionUri).delete();
                if (uri.includes(EXPORTS_FOLDER)) new File(uri).delete();
            },
        };
    },
};
