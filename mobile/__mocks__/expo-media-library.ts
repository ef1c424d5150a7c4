/**
 * Tests fill this in. While `access` is unset the permission is never answered, so Backup Setup does
 * not open over the screens of other tests.
 */
export const library = {
    access: undefined,
    /** What the user will say when asked. */
    answer: 'all',
    /** Asset metadata, each with the `album` that holds it and perhaps a `motionUri`. */
    assets: [],
    listeners: new Set(),
};

export const AssetField = { MEDIA_TYPE: 'mediaType' };
export const MediaSubtype = { LIVE_PHOTO: 'livePhoto' };
export const MediaType = { IMAGE: 'image', VIDEO: 'video' };

export function getPermissionsAsync() {
    const { access } = library;
    if (!access) return new Promise(() => {});
    const granted = access === 'all' || access === 'limited';
    const status = granted ? 'granted' : access;
    return Promise.resolve({ granted, status, accessPrivileges: granted ? access : 'none' });
}

export const requestPermissionsAsync = jest.fn(() => {
    library.access = library.answer;
    return getPermissionsAsync();
});

export const presentPermissionsPicker = jest.fn(async () => {});

export function addListener(listener) {
    library.listeners.add(listener);
    return { remove: () => library.listeners.delete(listener) };
}

export const Album = {
    getAll: async () =>
        [...new Set(library.assets.map((asset) => asset.album))].map((title) => ({
            id: title,
            getTitle: async () => title,
        })),
};

export class Query {
    found = library.assets;
    within(field, values) {
        this.found = this.found.filter((asset) => values.includes(asset[field]));
        return this;
    }
    album({ id }) {
        this.found = this.found.filter((asset) => asset.album === id);
        return this;
    }
    exeForMetadata = async () => this.found;
}

export class Asset {
    static create = jest.fn(async () => new Asset('saved'));
    constructor(id) {
        this.metadata = library.assets.find((asset) => asset.id === id);
    }
    getUri = async () => `file:///roll/${encodeURIComponent(this.metadata.filename)}`;
    getMediaSubtypes = async () => ('motionUri' in this.metadata ? ['livePhoto'] : []);
    getLivePhotoVideoUri = async () => this.metadata.motionUri ?? null;
}
