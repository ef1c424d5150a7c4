const ARROW =
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="none" stroke="black" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"><path d="m12 19-7-7 7-7M19 12H5"/></svg>';

/** The header's own arrow is a file on the server, so offline it would leave no way back. */
export const headerBackIcon = {
    type: 'image',
    source: { uri: `data:image/svg+xml;base64,${btoa(ARROW)}` },
} as const;
