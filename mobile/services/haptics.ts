import * as Haptics from 'expo-haptics';

export const haptics = {
    tap: (): void => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
    tick: (): void => void Haptics.selectionAsync(),
};
