/** Enough to keep a server's disk and cores busy, and it leaves a browser connections to browse with. */
const LANES = 4;

/** Works through `items` a few at a time, and takes up no more once `signal` is aborted. */
export async function inLanes<Item>(
    items: Item[],
    signal: AbortSignal | undefined,
    work: (item: Item) => Promise<void>
): Promise<void> {
    let next = 0;
    async function lane(): Promise<void> {
        while (next < items.length && !signal?.aborted) await work(items[next++] as Item);
    }
    await Promise.all(Array.from({ length: LANES }, lane));
}
