import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** iOS has no live regions, so VoiceOver is told each time that `words` change. */
export function useAnnouncement(words) {
    useEffect(() => {
        if (words && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(words);
    }, [words]);
}
