import { toKobo, toNairaText } from '@crypto-naira/shared/amounts';
import { grouped } from '@crypto-naira/shared/format';
import { useQuery } from '@tanstack/react-query';
import { QRCodeSVG } from 'qrcode.react';
import { useState } from 'react';
import { Choices } from '../components/Choices.jsx';
import { CopyButton } from '../components/CopyButton.jsx';
import { Loaded, Problem } from '../components/States.jsx';
import { request } from '../request.js';

function Address({ shareCode, pair: { assetCode, network, name }, amount }) {
    const query = useQuery({
        queryKey: ['address', network],
        queryFn: () =>
            request(`/pay/api/${shareCode}/address`, { method: 'POST', body: { network } }),
        staleTime: Infinity,
    });
    const coins = `${grouped(amount)} ${assetCode}`;
    return (
        <Loaded query={query}>
            {({ address, memo }) => (
                <>
                    <h3 className="text-center text-xl font-bold tabular-nums">
                        Send exactly <span className="whitespace-nowrap">{coins}</span>
                    </h3>
                    <QRCodeSVG
                        className="mx-auto"
                        title="QR code of the address"
                        value={address}
                        size={168}
                    />
                    <p className="text-center font-mono select-all">{address}</p>
                    <div className="flex flex-wrap gap-2">
                        <CopyButton main label="Copy address" text={address} />
                        <CopyButton label="Copy amount" text={amount} />
                        {memo && <CopyButton label={`Copy the memo, ${memo}, too`} text={memo} />}
                    </div>
                    <div className="warning space-y-2">
                        <p>
                            Send only {assetCode} on the {name} network. Anything else may be lost.
                        </p>
                        <p>
                            Many exchanges take their fee out of the amount. Check that what arrives
                            is {coins}.
                        </p>
                    </div>
                </>
            )}
        </Loaded>
    );
}

/** Asks only for what is not already on its way. No network is chosen for the payer, since coins sent on the wrong one may be lost. */
export function CoinTransfer({ shareCode, pairs, usdCents, receivedUsdCents, deposits }) {
    const [{ assetCode = pairs[0]?.assetCode, network }, choose] = useState({});
    if (pairs.length === 0)
        return <Problem error={{ message: 'We cannot take coins just now. Try again later.' }} />;
    const coins = [...new Set(pairs.map((pair) => pair.assetCode))];
    const leftCents = deposits
        .filter((deposit) => deposit.status === 'pending' && coins.includes(deposit.assetCode))
        .reduce(
            (left, { cryptoAmount }) => left - toKobo(cryptoAmount),
            usdCents - receivedUsdCents,
        );
    if (leftCents <= 0) return null;
    const offered = pairs.filter((pair) => pair.assetCode === assetCode);
    const pair = offered.find((each) => each.network === network);
    return (
        <section className={`card grid gap-4 ${pair ? '' : 'print:hidden'}`}>
            <h2 className="section-title print:hidden">Pay from any wallet or exchange with</h2>
            <Choices
                label="Coin"
                options={coins.map((code) => [code, code])}
                value={assetCode}
                onChange={(code) => choose({ assetCode: code, network })}
            />
            <h2 className="section-title print:hidden">On the network</h2>
            <Choices
                label="Network"
                options={offered.map((each) => [each.network, each.name])}
                value={network}
                onChange={(chosen) => choose({ assetCode, network: chosen })}
            />
            {pair && <Address shareCode={shareCode} pair={pair} amount={toNairaText(leftCents)} />}
        </section>
    );
}
