import { Link } from 'react-router';
import { useIsManager } from '../api.js';

/** For managers: opens the form of the kind to `propose`, filled in with the other props. */
export function AdjustLink(filled) {
    if (!useIsManager()) return null;
    return (
        <Link className="button" to={`/adjustments?${new URLSearchParams(filled)}`}>
            Adjust
        </Link>
    );
}
