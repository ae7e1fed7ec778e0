const MODES = {
    completed: 'completed',
    failed: 'failed',
    silent: 'silent',
    slow: 'slow (20 seconds)',
    'lost-reply': 'lost reply',
    timeout: 'timeout',
    outage: 'outage',
    'returned-later': 'returned after 20 seconds',
    mixed: 'one in five faulty',
};
const NEXT_OUTCOMES = { pending: { Pay: 'paid', Fail: 'failed' }, paid: { Return: 'returned' } };

const byId = (id) => document.getElementById(id);
let state;
let shownState;

function element(tag, properties, ...children) {
    const node = Object.assign(document.createElement(tag), properties);
    node.append(...children);
    return node;
}

async function call(method, path, body) {
    const headers = { 'content-type': 'application/json' };
    const reply = await fetch(`control/${path}`, { method, headers, body: JSON.stringify(body) });
    const result = await reply.json();
    if (!reply.ok) throw new Error(result.message);
    return result;
}

const change = (path, body) => call('PUT', path, body).then(refresh);

function paymentRow(kind, { reference, status, amount, ...to }) {
    const buttons = Object.entries(NEXT_OUTCOMES[status] ?? {}).map(([label, next]) =>
        element(
            'button',
            { onclick: () => change(`${kind}/${reference}`, { status: next }) },
            label,
        ),
    );
    const payee = `${to.bankName ?? to.providerCode} ${to.accountNumber ?? to.customerNumber}`;
    return element(
        'li',
        {},
        element('span', { className: `pill ${status}` }, status),
        element('b', {}, amount),
        ` to ${payee}`,
        element('small', {}, reference),
        ...buttons,
    );
}

/** Lists the destinations, and fills the field whenever a newer one than the ready account's appears. */
function offer(input, destinations) {
    const isDemo = ({ ownerId }) => ownerId === state.demo?.userId;
    input.list.replaceChildren(
        ...destinations.map(
            (each) => new Option(isDemo(each) ? 'Ready account' : each.name, each.value),
        ),
    );
    const newest = destinations.find((each) => !isDemo(each))?.value ?? '';
    if (newest !== (input.dataset.offered ?? '')) input.value = input.dataset.offered = newest;
}

function showDestinations() {
    const { assetCode, address } = byId('deposits').elements;
    const onNetwork = state.addresses.filter(
        ({ network }) => network === assetCode.selectedOptions[0].dataset.network,
    );
    offer(
        address,
        onNetwork.map((each) => ({ ...each, name: each.network, value: each.address })),
    );
    offer(
        byId('transfers').elements.accountNumber,
        state.virtualAccounts.map((each) => ({ ...each, value: each.accountNumber })),
    );
}

function showSwitches() {
    const { payouts, bills, prices } = state.switches;
    byId('payout-mode').value = (payouts[byId('payout-bank').value] ?? payouts.all).mode;
    byId('bill-mode').value = bills.all.mode;
    byId('price-mode').value = prices;
    const overrides = state.banks.filter(({ code }) => payouts[code]);
    byId('overrides').textContent = overrides
        .map(({ code, name }) => `${name}: ${MODES[payouts[code].mode]}.`)
        .join(' ');
}

function show() {
    for (const node of document.querySelectorAll('[data-demo]'))
        node.textContent = state.demo?.[node.dataset.demo] ?? '…';
    byId('messages').replaceChildren(
        ...state.messages.map(({ to, text }) => element('li', {}, element('small', {}, to), text)),
    );
    for (const kind of ['payouts', 'bills'])
        byId(kind).replaceChildren(...state[kind].map((each) => paymentRow(kind, each)));
    showDestinations();
    showSwitches();
}

async function refresh() {
    try {
        state = await call('GET', 'state');
        byId('problem').textContent = '';
    } catch {
        byId('problem').textContent = 'The sandbox is not answering. Start it again.';
    }
    if (JSON.stringify(state) === shownState) return;
    shownState = JSON.stringify(state);
    show();
}

async function send(event) {
    event.preventDefault();
    const form = event.target;
    const output = form.querySelector('output');
    try {
        output.value = (
            await call('POST', form.id, Object.fromEntries(new FormData(form)))
        ).message;
        output.className = '';
    } catch (error) {
        output.value = error.message;
        output.className = 'error';
    }
}

function setPayoutMode({ target: { value: mode } }) {
    const bankCode = byId('payout-bank').value;
    const followsAll = bankCode !== 'all' && mode === state.switches.payouts.all.mode;
    change('payouts', { bankCode, mode: followsAll ? null : mode });
}

for (const id of ['payout-mode', 'bill-mode']) {
    byId(id).append(...Object.entries(MODES).map(([mode, label]) => new Option(label, mode)));
}
byId('deposits').onsubmit = send;
byId('transfers').onsubmit = send;
byId('deposits').elements.assetCode.onchange = ({ target }) => {
    target.form.elements.amount.value = target.selectedOptions[0].dataset.amount;
    showDestinations();
};
byId('payout-mode').onchange = setPayoutMode;
byId('payout-bank').onchange = showSwitches;
byId('bill-mode').onchange = ({ target }) => change('bills', { mode: target.value });
byId('price-mode').onchange = ({ target }) => change('prices', { mode: target.value });

await refresh();
byId('payout-bank').append(...state.banks.map(({ code, name }) => new Option(name, code)));
byId('app').src = state.appUrl;
byId('console').href = `${state.appUrl}/console`;
setInterval(refresh, 700);
