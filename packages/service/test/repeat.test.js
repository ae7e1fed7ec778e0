import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settled } from 'node:timers/promises';
import { createLog } from '../src/log.js';
import { createLoops } from '../src/repeat.js';

test('a loop that stalls is noticed, and runs again', async (t) => {
    t.mock.timers.enable({ apis: ['setTimeout'] });
    const lines = [];
    const loops = createLoops(createLog('error', { write: (line) => lines.push(line) }));
    let runs = 0;
    loops.start(
        'paying',
        { everyMs: 10, stallMs: 100 },
        async () => ++runs === 1 && new Promise(() => {}),
    );
    t.mock.timers.tick(100);
    await settled();
    assert.deepEqual([loops.stalled(), runs], [['paying'], 1]);
    assert.match(lines[0], /paying has stalled/);
    t.mock.timers.tick(10);
    await settled();
    assert.deepEqual([loops.stalled(), runs], [[], 2]);
    await loops.stop();
});
