/** What systems and photo programs leave beside photos: indexes, caches and their own trash. */
const LITTER = new RegExp(
    `^(${[
        String.raw`\._.*|\.DS_Store|__MACOSX|\.AppleDouble|\.Spotlight-V100|\.fseventsd|\.localized|.*\.aae`,
        String.raw`(eh)?Thumbs\.db|desktop\.ini|\$RECYCLE\.BIN|System Volume Information`,
        String.raw`@eaDir|\.?@__thumb|[#@]recycle|#snapshot|lost\+found|\.Trash(es|-\d+)?|\.dtrash`,
        String.raw`\.thumbnails|\.nomedia|\.(trashed|pending)-.*|\.st(folder|versions)|\.git`,
        String.raw`\.?picasa\.ini|.*\.lrdata|.*\.thm|archive_browser\.html`,
    ].join('|')})$`,
    'i'
);

/** Of one file's or folder's name. */
export const isLitter = (name: string): boolean => LITTER.test(name);

const MEDIA_NAME =
    /\.(jpe?g|jpe|jfif|hei[cf]|hif|avif|png|webp|gif|tiff?|bmp|jxl|dng|cr[23w]|nef|nrw|arw|sr[2f]|orf|rw2|raf|pef|srw|mrw|x3f|raw|mp4|mp|m4v|mov|qt|webm|mkv|avi|m2?ts|3g[p2]|mpe?g|wmv)$/i;

/** The server goes by a file's content. The name only tells whether a refusal is a loss. */
export const isNamedAsMedia = (name: string): boolean => MEDIA_NAME.test(name);

export const isArchive = (name: string): boolean => /\.(zip|tgz|tar|tar\.gz|7z|rar)$/i.test(name);
