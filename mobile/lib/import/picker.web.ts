import { unreachable } from '@gallery/api';
import { showError } from '@/components/ui/toast';

/** Most visits add nothing, so the importer and its parsers are fetched on first use. */
export const withUploader = (
    use: (uploader: typeof import('./browser-upload')) => Promise<void>
): void =>
    void import('./browser-upload').then(use, () => Promise.reject(unreachable())).catch(showError);

// Naming HEIC keeps Safari from converting it, and systems do not know every RAW ending as an image.
const ACCEPTED =
    'image/*,video/*,image/heic,image/heif,.heic,.dng,.cr2,.cr3,.nef,.arw,.raf,.orf,.rw2,.mkv,.mts,.xmp,.json';

// Safari drops the answer of an input that nothing holds on to.
const input = Object.assign(document.createElement('input'), {
    type: 'file',
    multiple: true,
    accept: ACCEPTED,
});
input.addEventListener('change', () => {
    const files = [...(input.files ?? [])];
    input.value = '';
    if (files.length > 0) withUploader(({ uploadFiles }) => uploadFiles(files));
});

export const pickPhotos = (): void => input.click();
