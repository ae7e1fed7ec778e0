import { Notice, Text } from './ui';

/** What useLookup has found so far. */
export function LookupResult({ lookup: { isLooking, problem, retry }, name }) {
    if (problem) return <Notice actions={retry ? [['Try again', retry]] : []}>{problem}</Notice>;
    if (name) return <Notice tone="good">{name}</Notice>;
    return isLooking ? (
        <Text variant="small" tone="quiet">
            Checking the name…
        </Text>
    ) : null;
}
