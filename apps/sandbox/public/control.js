const MODES = {
    completed: 'completed',
    failed: 'failed',
    silent: 'silent',
    slow: 'slow (20 seconds)',
    'lost-reply': 'lost reply',
    timeout: 'timeout',
    outage: 'outage',
    hanging: 'hanging',
    throttled: 'asks us to wait a minute',
    sluggish: 'answers in 2 to 8 seconds',
    'late-token': 'power token after 20 seconds',
    'returned-later': 'returned after 20 seconds',
    mixed: 'one in five faulty',
};
const NETWORKS = {
    bitcoin: 'Bitcoin',
    tron: 'Tron (TRC20)',
    bsc: 'BNB Smart Chain (BEP20)',
    ethereum: 'Ethereum (ERC20)',
};
const NEXT_OUTCOMES = { pending: { Pay: 'paid', Fail: 'failed' }, paid: { Return: 'returned' } };

const byId = (id) => document.getElementById(id);
const sending = byId('deposits').elements;
const conditions = document.querySelectorAll('[data-condition]');
let state;
let phoneUserId;
let followed;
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

function messageRow({ to, subject, text }) {
    return element('li', {}, element('small', {}, subject ? `${to} · ${subject}` : to), text);
}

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

/** Fills a field whenever its destination changes, and otherwise leaves what was typed. */
function offer(input, destination = '') {
    if (destination !== (input.dataset.offered ?? ''))
        input.value = input.dataset.offered = destination;
}

function showNetworks() {
    const { like = sending.assetCode.value } = sending.assetCode.selectedOptions[0].dataset;
    sending.network.replaceChildren(
        ...state.pairs
            .filter(({ assetCode }) => assetCode === like)
            .map(({ network }) => new Option(NETWORKS[network], network)),
    );
}

/** Moves to the network of the newest of `addresses` that the chosen asset can be sent to. */
function chooseNetworkOf(addresses) {
    const offered = [...sending.network.options].map(({ value }) => value);
    const match = addresses.find(({ network }) => offered.includes(network));
    if (match) sending.network.value = match.network;
}

/** Follows the network that a new user last opened under Receive. The ready account has them all. */
function followPhone() {
    const opened = state.addresses.filter(({ ownerId }) => ownerId !== state.demo?.userId);
    const seen = JSON.stringify([sending.assetCode.value, opened[0]]);
    if (seen !== followed) chooseNetworkOf(opened);
    followed = seen;
}

function showDestinations() {
    followPhone();
    const onNetwork = state.addresses.find(({ network }) => network === sending.network.value);
    offer(sending.address, onNetwork?.address);
    offer(byId('transfers').elements.accountNumber, state.virtualAccounts[0]?.accountNumber);
}

function showSwitches() {
    const { payouts, bills, prices } = state.switches;
    byId('payout-mode').value = (payouts[byId('payout-bank').value] ?? payouts.all).mode;
    byId('bill-mode').value = bills.all.mode;
    byId('price-mode').value = prices;
    for (const select of conditions)
        select.value = String(state.conditions[select.dataset.condition]);
    const overrides = state.banks.filter(({ code }) => payouts[code]);
    byId('overrides').textContent = overrides
        .map(({ code, name }) => `${name}: ${MODES[payouts[code].mode]}.`)
        .join(' ');
}

function show() {
    for (const node of document.querySelectorAll('[data-needs]'))
        node.hidden = state.elsewhere.includes(node.dataset.needs);
    for (const node of document.querySelectorAll('[data-without]'))
        node.hidden = !state.elsewhere.includes(node.dataset.without);
    for (const node of document.querySelectorAll('[data-demo]'))
        node.textContent = state.demo?.[node.dataset.demo] ?? '…';
    byId('messages').replaceChildren(...state.messages.map(messageRow));
    for (const kind of ['payouts', 'bills'])
        byId(kind).replaceChildren(...state[kind].map((each) => paymentRow(kind, each)));
    if (sending.network.length === 0) showNetworks();
    showDestinations();
    showSwitches();
}

async function refresh() {
    try {
        state = await call('GET', `state?owner=${phoneUserId ?? state?.demo?.userId ?? 'none'}`);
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
sending.assetCode.onchange = ({ target }) => {
    sending.amount.value = target.selectedOptions[0].dataset.amount;
    showNetworks();
    showDestinations();
};
sending.network.onchange = showDestinations;
sending.address.oninput = ({ target }) => {
    const given = state.addresses.filter(({ address }) => address === target.value.trim());
    if (!given.some(({ network }) => network === sending.network.value)) chooseNetworkOf(given);
};
byId('payout-mode').onchange = setPayoutMode;
byId('payout-bank').onchange = showSwitches;
byId('bill-mode').onchange = ({ target }) => change('bills', { mode: target.value });
byId('price-mode').onchange = ({ target }) => change('prices', { mode: target.value });
for (const select of conditions)
    select.onchange = () =>
        change('conditions', { [select.dataset.condition]: JSON.parse(select.value) });

window.addEventListener('message', ({ source, data }) => {
    if (source === byId('app').contentWindow) phoneUserId = data.userId;
});

await refresh();
byId('payout-bank').append(...state.banks.map(({ code, name }) => new Option(name, code)));
byId('app').src = state.appUrl;
byId('console').href = `${state.appUrl}/console`;
setInterval(refresh, 700);
