import { useQuery } from '@tanstack/react-query';
import { Inbox, ScrollText, Search, TriangleAlert } from 'lucide-react';
import { BrowserRouter, NavLink, Navigate, Route, Routes } from 'react-router';
import { Brand, SandboxStrip } from '../components/Brand.jsx';
import { Loaded } from '../components/States.jsx';
import { request } from '../request.js';
import { ActionButton, ActionForm, Input } from './Actions.jsx';
import { useRead } from './api.js';
import { AttentionPage } from './AttentionPage.jsx';
import { LogPage } from './LogPage.jsx';
import { QueuePage } from './QueuePage.jsx';
import { SearchPage } from './SearchPage.jsx';
import { TicketPage } from './TicketPage.jsx';
import { UserPage } from './UserPage.jsx';

const PLACES = [
    ['/tickets', 'Tickets', Inbox],
    ['/attention', 'Needs attention', TriangleAlert],
    ['/search', 'Search', Search],
    ['/log', 'Log', ScrollText],
];

function SignIn() {
    return (
        <main className="mx-auto max-w-sm space-y-5 p-5 pt-16">
            <Brand>Support</Brand>
            <h1 className="page-title">Sign in</h1>
            <ActionForm path="/session" label="Sign in" main>
                <Input wide label="E-mail" name="email" type="email" autoComplete="username" />
                <Input
                    wide
                    label="Password"
                    name="password"
                    type="password"
                    autoComplete="current-password"
                />
            </ActionForm>
        </main>
    );
}

function Desk({ agent }) {
    const attention = useRead('/attention').data;
    const waiting = attention ? attention.stuck.length + attention.items.length : 0;
    const linkStyle = ({ isActive }) =>
        `flex min-h-11 items-center gap-2 rounded-xl px-3 font-medium ${isActive ? 'bg-green-100 text-green-800' : 'hover:bg-slate-100'}`;
    return (
        <div className="md:flex">
            <header className="shrink-0 space-y-4 border-b border-slate-200 bg-white p-4 md:min-h-screen md:w-64 md:border-r">
                <Brand>Support</Brand>
                <nav className="flex flex-wrap gap-1 md:flex-col">
                    {PLACES.map(([to, label, Icon]) => (
                        <NavLink key={to} to={to} className={linkStyle}>
                            <Icon size={18} aria-hidden />
                            {label}
                            {to === '/attention' && waiting > 0 && (
                                <span className="rounded-full bg-red-700 px-2 text-xs text-white">
                                    {waiting}
                                </span>
                            )}
                        </NavLink>
                    ))}
                </nav>
                <div className="flex flex-wrap items-center justify-between gap-2 text-quiet">
                    {agent.name}
                    <ActionButton path="/session" method="DELETE">
                        Sign out
                    </ActionButton>
                </div>
            </header>
            <main className="max-w-7xl min-w-0 grow space-y-4 p-5">
                <Routes>
                    <Route path="/tickets" element={<QueuePage />} />
                    <Route path="/tickets/:id" element={<TicketPage />} />
                    <Route path="/attention" element={<AttentionPage />} />
                    <Route path="/search" element={<SearchPage />} />
                    <Route path="/users/:id" element={<UserPage />} />
                    <Route path="/log" element={<LogPage />} />
                    <Route path="*" element={<Navigate to="/tickets" replace />} />
                </Routes>
            </main>
        </div>
    );
}

export function Console() {
    const health = useQuery({
        queryKey: ['health'],
        queryFn: () => request('/api/health'),
        staleTime: 'static',
    });
    // Being signed out is an answer, not an error, so that the form stays put while this is asked again.
    const session = useRead('/session', {
        queryFn: () =>
            request('/console/api/session').catch((error) =>
                error.code === 'UNAUTHENTICATED' ? {} : Promise.reject(error),
            ),
    });
    return (
        <BrowserRouter basename="/console">
            <SandboxStrip mode={health.data?.mode} />
            <Loaded query={session}>
                {(agent) => (agent.csrfToken ? <Desk agent={agent} /> : <SignIn />)}
            </Loaded>
        </BrowserRouter>
    );
}
