export interface SearchTables {
    /** One row an asset, so a new model's vectors replace the old one's. See `search/stored.ts`. */
    embeddings: {
        assetId: string;
        model: string;
        version: number;
        /** Each frame's vector in eight bits, for the scan. */
        codes: Uint8Array;
        /** Each frame's true vector, its baseline and its moment. */
        frames: Uint8Array;
    };
    /** A small WebP of each indexed moment of a video. */
    moments: { assetId: string; atMs: number; thumbnail: Uint8Array };
    /** The text in a picture. It is empty for one that was read and has none. */
    writings: { assetId: string; version: number; text: string };
}
