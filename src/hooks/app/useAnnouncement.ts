import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say `text` each time it changes. With an `initialText` of null, it says the first text too. */
export function useAnnouncement(text: string | null, initialText: string | null = text): void {
    const previousText = useRef(initialText);
    useEffect(() => {
        if (text !== null && text !== previousText.current) AccessibilityInfo.announceForAccessibility(text);
        previousText.current = text;
    }, [text]);
}
