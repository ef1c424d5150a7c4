/** What systems and photo programs leave beside photos: indexes, caches and their own trash. */
const LITTER = new RegExp(
    `^(${[
        String.raw`\._.*|\.DS_Store|__MACOSX|\.AppleDouble|\.Spotlight-V100|\.fseventsd|\.localized|.*\.aae`,
        String.raw`(eh)?Thumbs\.db|desktop\.ini|\$RECYCLE\.BIN|System Volume Information`,
        String.raw`@eaDir|\.?@__thumb|[#@]recycle|#snapshot|lost\+found|\.Trash(es|-\d+)?|\.dtrash`,
        String.raw`\.thumbnails|\.nomedia|\.(trashed|pending)-.*|\.st(folder|versions)|\.git`,
        String.raw`\.?picasa\.ini|.*\.lrdata|.*\.thm|archive_browser\.html`,
        String.raw`.*\.lr[vf]|THMBNL|iPod Photo Cache|Recently Deleted`,
    ].join('|')})$`,
    'i'
);

/** Apple's Photos, iPhoto and Aperture keep several previews of each photo beside its original. */
const LIBRARY = /(\.(photos|photo|migratedphoto|ap|migratedap)library|(^|\/)iPhoto Library)$/i;

/** Of one file's or folder's name, and the folder that it is in. */
export const isLitter = (name: string, folder = ''): boolean =>
    LITTER.test(name) || (LIBRARY.test(folder) && !/^(originals|masters)$/i.test(name));

const PHOTO_NAME =
    /\.(jpe?g|jpe|jfif|hei[cf]|hif|avif|png|webp|gif|tiff?|bmp|jxl|dng|cr[23w]|nef|nrw|arw|sr[2f]|orf|rw2|raf|pef|srw|mrw|x3f|raw)$/i;

export const isNamedAsVideo = (name: string): boolean =>
    /\.(mp4|mp|m4v|mov|qt|webm|mkv|avi|m2?ts|3g[p2]|mpe?g|wmv|asf|flv|dv|mod|tod|vob)$/i.test(name);

/** The server goes by a file's content. The name only tells whether a refusal is a loss. */
export const isNamedAsMedia = (name: string): boolean =>
    PHOTO_NAME.test(name) || isNamedAsVideo(name);

export const isArchive = (name: string): boolean => /\.(zip|tgz|tar|tar\.gz|7z|rar)$/i.test(name);

/** One download of a Google Takeout, or of Apple's copy of iCloud Photos in any language. */
export const isExportPart = (name: string): boolean =>
    /^(takeout|.*icloud.*\d|icloud shared albums).*\.(zip|tgz)(\.\w+)?$/i.test(name);

export const isUnfinishedDownload = (name: string): boolean =>
    /\.(crdownload|part|download)$/i.test(name);
