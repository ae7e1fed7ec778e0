import { formatRate } from '@crypto-naira/shared/format';
import { midRate } from '@crypto-naira/shared/pricing';
import { flagForSupport } from '../../db/attention.js';
import { defineWrite, record } from '../../db/changes.js';
import { transact } from '../../db/transact.js';
import { judgeReading } from './judge.js';

const savePrice = defineWrite({
    columns: {
        assetCode: 'text',
        priceUsd: 'numeric',
        usdNgn: 'numeric',
        fetchedAt: 'timestamptz',
        jump: 'jsonb',
        recent: 'jsonb',
    },
    statement: ({ given }) => `
        insert into prices select * from ${given}
        on conflict (asset_code) do update set (price_usd, usd_ngn, fetched_at, jump, recent) =
            (excluded.price_usd, excluded.usd_ngn, excluded.fetched_at, excluded.jump, excluded.recent)`,
});

function flagHalt(price) {
    const { assetCode, jump } = price;
    return flagForSupport({
        key: `${assetCode} halted ${jump.since.toISOString()}`,
        kind: 'halted',
        summary: `${assetCode} moved from ${formatRate(midRate(price))} to ${formatRate(jump.mid)}, so its trading stopped.`,
    });
}

export async function readPriceFeed(ctx) {
    const { asOf: fetchedAt, usdNgn, pricesUsd } = await ctx.rails.prices();
    await transact(ctx, async (trx, now) => {
        // Every process reads the feed. Locking the assets makes them judge in turn.
        const assets = await trx
            .selectFrom('assets')
            .select(['code', 'isDollar'])
            .orderBy('code')
            .forNoKeyUpdate()
            .execute();
        const stored = await trx.selectFrom('prices').selectAll().execute();

        function changesFor({ code: assetCode, isDollar }) {
            const last = stored.find((price) => price.assetCode === assetCode);
            const reading = { assetCode, priceUsd: pricesUsd[assetCode] ?? '0', usdNgn, fetchedAt };
            const { price, fault } = judgeReading(reading, { last, isDollar, now });
            if (fault) ctx.log.warn({ assetCode }, `ignored a price that ${fault}`);
            return price && [savePrice(price), price.jump && !last.jump && flagHalt(price)];
        }
        await record(trx, now, assets.filter(({ code }) => code in pricesUsd).map(changesFor));
    });
}
