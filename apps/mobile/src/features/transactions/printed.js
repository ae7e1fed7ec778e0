import escape from 'lodash/escape';
import { useConnection } from '../../stores/connection';
import { light } from '../../theme/colors';

/** A table row. Its first cell heads it. */
export function printedRow([name, ...cells]) {
    return `<tr><th>${escape(name)}</th>${cells.map((cell) => `<td>${escape(cell)}</td>`).join('')}</tr>`;
}

/** A page to print to PDF. `body` is HTML. */
export function printedPage({ kind, name, body }) {
    const isSandbox = useConnection.getState().server?.mode !== 'live';
    return `<!doctype html>
<html lang="en"><meta charset="utf-8"><title>${escape(name)}</title>
<style>
body { max-width: 640px; margin: 48px auto; color: ${light.text}; font: 14px system-ui, sans-serif; print-color-adjust: exact; }
h1 { color: ${light.fill}; font-size: 20px; }
h2 { margin: 8px 0 12px; font-size: 32px; }
mark { padding: 4px 12px; border-radius: 99px; background: ${light.tones.good.tint}; color: ${light.tones.good.ink}; font-weight: 600; }
table { width: 100%; margin: 28px 0; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding: 10px 4px; border-top: 1px solid ${light.line}; white-space: pre-line; vertical-align: top; }
th, p, thead { color: ${light.quiet}; font-weight: 400; text-align: left; }
td { text-align: right; overflow-wrap: break-word; }
td:nth-child(2) { overflow-wrap: anywhere; }
.lines td:nth-child(2) { text-align: left; }
.lines tr > :not(:nth-child(2)) { white-space: pre; }
</style>
<h1>Crypto Naira ${kind}</h1>
${isSandbox ? '<p><b>Sandbox: no real money moved.</b></p>' : ''}
${body}
</html>`;
}
