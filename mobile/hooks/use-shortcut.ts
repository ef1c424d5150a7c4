/** A key that works while its screen is in front. Phones have none. */
export function useShortcut(_key: string, _onPress: () => void): void {}
