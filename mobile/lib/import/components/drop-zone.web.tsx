import FolderUp from 'lucide-react-native/icons/folder-up';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/ui/notice';
import { withUploader } from '../picker.web';

function take({ items, files }: DataTransfer): void {
    // The browser empties both lists as soon as the event is over.
    const entries = [...items].flatMap((item) => item.webkitGetAsEntry() ?? []);
    const loose = [...files];
    withUploader(({ uploadFiles, uploadFolders }) =>
        entries.some((entry) => entry.isDirectory) ? uploadFolders(entries) : uploadFiles(loose)
    );
}

/** Makes the whole window take files and folders. */
export function DropZone(): ReactElement | null {
    const [isOver, setIsOver] = useState(false);
    useEffect(() => {
        const listening = new AbortController();
        let depth = 0;
        let isFromPage = false;
        function on(
            name: 'dragenter' | 'dragover' | 'dragleave' | 'drop',
            handle?: (data: DataTransfer) => void
        ) {
            const listener = (event: DragEvent): void => {
                if (isFromPage || !event.dataTransfer?.types.includes('Files')) return;
                event.preventDefault();
                handle?.(event.dataTransfer);
                setIsOver(depth > 0);
            };
            addEventListener(name, listener, { signal: listening.signal });
        }
        on('dragenter', () => depth++);
        on('dragover');
        on('dragleave', () => depth--);
        on('drop', (data) => {
            depth = 0;
            take(data);
        });
        // A thumbnail dragged within the page counts as a file too, and must not be added.
        for (const name of ['dragstart', 'dragend']) {
            const note = (event: Event): void => {
                isFromPage = name === 'dragstart' && !event.defaultPrevented;
            };
            addEventListener(name, note, { signal: listening.signal });
        }
        return () => listening.abort();
    }, []);
    if (!isOver) return null;
    return (
        <View pointerEvents="none" className="absolute inset-0 bg-surface p-4">
            <View className="flex-1 rounded-[20px] border-2 border-dashed border-action">
                <Notice
                    icon={FolderUp}
                    message="Drop to add to your library"
                    detail="Photos, videos and whole folders, with their sidecars."
                />
            </View>
        </View>
    );
}
