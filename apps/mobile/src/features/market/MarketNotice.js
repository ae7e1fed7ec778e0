import { Notice } from '../../components/ui';

/** Why an asset cannot be traded now, or null if it can. `market` comes from usePrice. */
export function marketProblem(asset, { isUnavailable, isPaused }) {
    if (!asset.priced)
        return [
            `${asset.code} has no price yet`,
            'Your balance is safe. Trading starts when it has one.',
        ];
    if (isUnavailable) return ['Prices unavailable', 'Trading starts again when they are back.'];
    if (isPaused) return ['Trading is paused', 'Your balances are safe.'];
    return asset.enabled ? null : [`${asset.code} is not traded now`, 'Your balance is safe.'];
}

export function MarketNotice({ asset, market }) {
    const [title, detail] = marketProblem(asset, market) ?? [];
    return title ? (
        <Notice tone="waiting" title={title}>
            {detail}
        </Notice>
    ) : null;
}
