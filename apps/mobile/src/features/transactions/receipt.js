import escape from 'lodash/escape';
import { sharePdf } from '../../platform/share';
import { STATUSES, factsOf, mainAmount } from './describe';
import { printedPage, printedRow } from './printed';

export function shareReceipt(transaction, me) {
    const name = `Receipt ${transaction.reference}`;
    const body = `<p>${escape(transaction.title)}</p>
<h2>${escape(mainAmount(transaction))}</h2>
<mark>${STATUSES[transaction.status].label}</mark>
<table>${factsOf(transaction, me)
        .map((fact) => printedRow(fact.slice(0, 2)))
        .join('')}</table>
${transaction.sessionId ? '<p>A bank can trace this payment by its NIP session id.</p>' : ''}`;
    return sharePdf(printedPage({ kind: 'receipt', name, body }), name);
}
