import { type ReactElement, useEffect } from 'react';
import { endUpload } from '../store';
import { DropZone } from './drop-zone';
import { UploadStrip } from './upload-strip';

export function ImportResident(): ReactElement {
    // One account's upload must not run on into the next one's library.
    useEffect(() => endUpload, []);
    return (
        <>
            <UploadStrip />
            <DropZone />
        </>
    );
}
