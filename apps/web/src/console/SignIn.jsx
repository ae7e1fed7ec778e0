import { QRCodeSVG } from 'qrcode.react';
import { useState } from 'react';
import { Brand } from '../components/Brand.jsx';
import { Problem } from '../components/States.jsx';
import { Input } from './Actions.jsx';
import { useAction } from './api.js';

export function SignIn() {
    const [challenge, setChallenge] = useState(null);
    const { send, isPending, error } = useAction('/session', {
        onError: (refusal) => refusal.code === 'CODE_REQUIRED' && setChallenge(refusal),
    });
    function submit(event) {
        event.preventDefault();
        send(Object.fromEntries(new FormData(event.target)));
    }
    return (
        <main className="mx-auto max-w-sm space-y-5 p-5 pt-16">
            <Brand>Console</Brand>
            <h1 className="page-title">Sign in</h1>
            <form className="grid gap-3" onSubmit={submit}>
                <Input
                    label="E-mail"
                    name="email"
                    type="email"
                    autoComplete="username"
                    onChange={() => setChallenge(null)}
                />
                <Input
                    label="Password"
                    name="password"
                    type="password"
                    autoComplete="current-password"
                />
                {challenge && <p>{challenge.message}</p>}
                {challenge?.enrolment && (
                    <div className="card grid justify-items-center gap-3">
                        <QRCodeSVG
                            title="QR code for the app"
                            value={challenge.enrolment.uri}
                            size={180}
                        />
                        <code className="text-xs select-all">{challenge.enrolment.secret}</code>
                    </div>
                )}
                {challenge && (
                    <Input
                        autoFocus
                        label="Authenticator code"
                        name="code"
                        inputMode="numeric"
                        autoComplete="one-time-code"
                    />
                )}
                <Problem error={error !== challenge && error} />
                <button className="button main" disabled={isPending}>
                    Sign in
                </button>
            </form>
        </main>
    );
}
