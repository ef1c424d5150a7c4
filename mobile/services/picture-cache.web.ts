/** The browser keeps the pictures, for one session alone, and the server clears them at sign-out. */
export const pictureCache = {
    byteSize: async (): Promise<number | null> => null,
    async clear(): Promise<void> {},
};
