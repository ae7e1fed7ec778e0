import { formatLagosTime } from '@crypto-naira/shared/lagosTime';
import { useQuery } from '@tanstack/react-query';
import {
    Activity,
    BadgeCheck,
    ChartColumn,
    Inbox,
    Scale,
    ScrollText,
    Search,
    TriangleAlert,
} from 'lucide-react';
import { BrowserRouter, NavLink, Navigate, Route, Routes } from 'react-router';
import { Brand, SandboxStrip } from '../components/Brand.jsx';
import { Loaded } from '../components/States.jsx';
import { request } from '../request.js';
import { ActionButton } from './Actions.jsx';
import { AdjustmentsPage } from './adjustments/AdjustmentsPage.jsx';
import { useIsManager, useSession } from './api.js';
import { AttentionPage } from './AttentionPage.jsx';
import { FinancePage } from './finance/FinancePage.jsx';
import { LimitsPage } from './LimitsPage.jsx';
import { LogPage } from './LogPage.jsx';
import { QueuePage } from './QueuePage.jsx';
import { SearchPage } from './SearchPage.jsx';
import { SignIn } from './SignIn.jsx';
import { StatusPage } from './StatusPage.jsx';
import { TicketPage } from './TicketPage.jsx';
import { UserPage } from './UserPage.jsx';

const PLACES = [
    { path: 'tickets', label: 'Tickets', Icon: Inbox, Page: QueuePage },
    { path: 'attention', label: 'Needs attention', Icon: TriangleAlert, Page: AttentionPage },
    { path: 'status', label: 'Status', Icon: Activity, Page: StatusPage },
    { path: 'limits', label: 'Limits', Icon: BadgeCheck, Page: LimitsPage, forManagers: true },
    { path: 'finance', label: 'Finance', Icon: ChartColumn, Page: FinancePage, forManagers: true },
    {
        path: 'adjustments',
        label: 'Adjustments',
        Icon: Scale,
        Page: AdjustmentsPage,
        forManagers: true,
    },
    { path: 'search', label: 'Search', Icon: Search, Page: SearchPage },
    { path: 'log', label: 'Log', Icon: ScrollText, Page: LogPage },
];

const linkStyle = ({ isActive }) =>
    `flex min-h-11 items-center gap-2 rounded-xl px-3 font-medium ${isActive ? 'bg-green-100 text-green-800' : 'hover:bg-slate-100'}`;

function Desk({ session: { data: agent, isError, dataUpdatedAt } }) {
    const isManager = useIsManager();
    const places = PLACES.filter(({ forManagers }) => isManager || !forManagers);
    return (
        <div className="md:flex">
            <header className="shrink-0 space-y-4 border-b border-slate-200 bg-white p-4 md:min-h-screen md:w-64 md:border-r">
                <Brand>Console</Brand>
                <nav className="flex flex-wrap gap-1 md:flex-col">
                    {places.map(({ path, label, Icon }) => (
                        <NavLink key={path} to={`/${path}`} className={linkStyle}>
                            <Icon size={18} aria-hidden />
                            {label}
                            {agent.waiting[path] > 0 && (
                                <span className="rounded-full bg-red-700 px-2 text-xs text-white">
                                    {agent.waiting[path]}
                                </span>
                            )}
                        </NavLink>
                    ))}
                </nav>
                <div className="flex flex-wrap items-center justify-between gap-2 text-quiet">
                    {agent.name}
                    <ActionButton
                        path="/session"
                        method="DELETE"
                        onSuccess={() => sessionStorage.clear()}
                    >
                        Sign out
                    </ActionButton>
                </div>
            </header>
            <main className="max-w-7xl min-w-0 grow space-y-5 p-5">
                {isError && (
                    <p role="alert" className="warning sticky top-2 z-10">
                        The server is not answering. This page is as it was at{' '}
                        {formatLagosTime(dataUpdatedAt, { seconds: true })}, Lagos time.
                    </p>
                )}
                <Routes>
                    {places.map(({ path, label, Page }) => (
                        <Route
                            key={path}
                            path={path}
                            element={
                                <>
                                    <h1 className="page-title">{label}</h1>
                                    <Page />
                                </>
                            }
                        />
                    ))}
                    <Route path="/tickets/:id" element={<TicketPage />} />
                    <Route path="/users/:id" element={<UserPage />} />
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
    const session = useSession();
    return (
        <BrowserRouter basename="/console">
            <SandboxStrip mode={health.data?.mode} />
            <Loaded query={session}>
                {(agent) => (agent.csrfToken ? <Desk session={session} /> : <SignIn />)}
            </Loaded>
        </BrowserRouter>
    );
}
