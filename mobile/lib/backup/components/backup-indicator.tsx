export function BackupIndicator(): null {
    return null;
}
