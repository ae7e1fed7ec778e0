import { useRef, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { buzz } from '../platform/haptics';
import { useColors } from '../theme';
import { DigitsInput, Notice, Stack } from './ui';

/**
 * Takes a code or a PIN and calls `onEntered` once for each entry, however often the input says
 * that it is full. If that throws, its message shows and the boxes are emptied.
 */
export function DigitsStep({ onEntered, ...input }) {
    const boxes = useRef(null);
    const isTaken = useRef(false);
    const [{ isBusy, problem }, setState] = useState({});
    const colors = useColors();

    async function enter(digits) {
        if (isTaken.current) return;
        isTaken.current = true;
        setState({ isBusy: true });
        try {
            await onEntered(digits);
            setState({});
        } catch (error) {
            buzz('warning');
            setState({ problem: error.message });
        }
        boxes.current?.clear();
        isTaken.current = false;
    }

    return (
        <Stack>
            <DigitsInput ref={boxes} onFilled={enter} {...input} />
            {isBusy && <ActivityIndicator aria-label="Please wait" color={colors.mark} />}
            {problem && <Notice>{problem}</Notice>}
        </Stack>
    );
}
