import escape from 'lodash/escape';
import { light } from '../../theme/colors';
import { STATUSES, factsOf, mainAmount } from './describe';

/** A receipt as a page to print to PDF. */
export function receiptHtml(transaction, { isSandbox }) {
    const { label, tone } = STATUSES[transaction.status];
    const { ink, tint } = light.tones[tone];
    const rows = factsOf(transaction).map(
        ([name, value]) => `<tr><th>${name}</th><td>${escape(value)}</td></tr>`,
    );
    return `<!doctype html>
<html lang="en"><meta charset="utf-8"><title>Receipt ${escape(transaction.reference)}</title>
<style>
body { max-width: 520px; margin: 48px auto; color: ${light.text}; font: 15px system-ui, sans-serif; print-color-adjust: exact; }
h1 { color: ${light.fill}; font-size: 20px; }
h2 { margin: 8px 0 12px; font-size: 36px; }
mark { padding: 4px 12px; border-radius: 99px; background: ${tint}; color: ${ink}; font-weight: 600; }
table { width: 100%; margin: 28px 0; border-collapse: collapse; }
th, td { padding: 12px 0; border-top: 1px solid ${light.line}; }
th, p { color: ${light.quiet}; font-weight: 400; text-align: left; }
td { text-align: right; overflow-wrap: anywhere; }
</style>
<h1>Crypto Naira receipt</h1>
${isSandbox ? '<p><b>Sandbox: no real money moved.</b></p>' : ''}
<p>${escape(transaction.title)}</p>
<h2>${escape(mainAmount(transaction))}</h2>
<mark>${label}</mark>
<table>${rows.join('')}</table>
${transaction.sessionId ? '<p>A bank can trace this payment by its NIP session id.</p>' : ''}
</html>`;
}
