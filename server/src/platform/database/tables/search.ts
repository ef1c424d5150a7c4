export interface SearchTables {
    embeddings: {
        assetId: string;
        momentMs: number;
        model: string;
        vector: Uint8Array;
        version: number;
    };
}
