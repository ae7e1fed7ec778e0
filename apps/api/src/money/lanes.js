import { SECOND, plus } from '@crypto-naira/service/time';

// A lane is one bank or biller. Each has bounds of its own, so one in trouble delays no other.

const REQUERIES_PER_SECOND = 10;
const CLAIMED_AT_ONCE = 256;

export function createLanes({ settings: { callsPerBank }, now }) {
    const lanes = new Map();
    const newLane = () => ({
        calls: 0,
        requeries: 0,
        allowance: REQUERIES_PER_SECOND,
        toppedUpAt: now(),
    });

    function topUp(lane) {
        const earned = (REQUERIES_PER_SECOND * (now() - lane.toppedUpAt)) / SECOND;
        lane.allowance = Math.max(
            lane.allowance,
            Math.min(lane.allowance + earned, REQUERIES_PER_SECOND),
        );
        lane.toppedUpAt = now();
        return lane;
    }

    /** Re-queries take at most half a lane, which leaves room for first sends. */
    function roomIn({ calls, requeries, allowance, restsUntil }) {
        if (restsUntil > now()) return [0, 0];
        return [
            Math.min(callsPerBank - calls, CLAIMED_AT_ONCE),
            Math.min(Math.ceil(callsPerBank / 2) - requeries, Math.floor(allowance)),
        ];
    }

    return {
        /** What claimDue may take now. */
        room: () =>
            Object.fromEntries(
                [['', newLane()], ...lanes].map(([name, lane]) => [name, roomIn(topUp(lane))]),
            ),

        /** Counts a claimed job as in flight. Gives the function to call with the rails' answer. */
        enter({ lane: name, isFirstSend }) {
            if (!lanes.has(name)) lanes.set(name, newLane());
            const lane = lanes.get(name);
            const requeries = isFirstSend ? 0 : 1;
            lane.calls++;
            lane.requeries += requeries;
            lane.allowance -= requeries;
            return ({ isDefinite, retryAfterMs }) => {
                lane.calls--;
                lane.requeries -= requeries;
                // Each re-query that ends a payment earns two more, so a backlog clears as fast as
                // the rails answer it, and only fruitless asking is held to the rate.
                if (isDefinite)
                    lane.allowance = Math.min(
                        lane.allowance + 2 * requeries,
                        callsPerBank + REQUERIES_PER_SECOND,
                    );
                if (retryAfterMs) lane.restsUntil = plus(now(), retryAfterMs);
            };
        },
    };
}
