// The second tap of a double tap lands on whatever the first one opened. So a tap that comes soon
// after another, in the same place, does nothing.

const SOON_MS = 450;
const NEAR = 24;

let last;

export function isSecondTap(event) {
    const { pageX: x, pageY: y, timestamp, timeStamp } = event?.nativeEvent ?? {};
    // The touch's own time, as a phone and a browser spell it: a busy app hears of it late.
    const at = timestamp ?? timeStamp;
    if (x && last && at - last.at < SOON_MS && Math.hypot(x - last.x, y - last.y) < NEAR)
        return true;
    last = { x, y, at };
    return false;
}

/** Whoever has typed since their last tap is not in the middle of a double one. */
export function forgetTap() {
    last = undefined;
}
