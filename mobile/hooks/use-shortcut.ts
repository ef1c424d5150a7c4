/** A key that works while Timeline is in front. Phones have none. */
export function useShortcut(_key: string, _onPress: () => void): void {}
