import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

const KINDS = {
    tap: () => selectionAsync(),
    success: () => notificationAsync(NotificationFeedbackType.Success),
    warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function buzz(kind) {
    // Some phones have nothing to buzz with.
    KINDS[kind]().catch(() => {});
}
