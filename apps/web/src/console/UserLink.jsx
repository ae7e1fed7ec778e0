import { Link } from 'react-router';

export function Frozen({ frozenReason }) {
    return frozenReason ? (
        <span className="font-medium text-red-700"> Frozen: {frozenReason}</span>
    ) : null;
}

export function UserLink({ userId, fullName, frozenReason }) {
    if (!userId) return null;
    return (
        <>
            <Link className="link" to={`/users/${userId}`}>
                {fullName}
            </Link>
            <Frozen frozenReason={frozenReason} />
        </>
    );
}
