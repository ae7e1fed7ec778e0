import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Suspense, lazy } from 'react';
import { createRoot } from 'react-dom/client';
import { PayPage } from './pay/PayPage.jsx';
import './styles.css';

// A payer on a phone need not download the console.
const Console = lazy(() =>
    import('./console/Console.jsx').then((module) => ({ default: module.Console })),
);

const client = new QueryClient({
    defaultOptions: {
        queries: { retry: false, networkMode: 'always' },
        mutations: { networkMode: 'always' },
    },
});
const [, area, shareCode] = location.pathname.split('/');

createRoot(document.getElementById('root')).render(
    <QueryClientProvider client={client}>
        <Suspense>{area === 'pay' ? <PayPage shareCode={shareCode} /> : <Console />}</Suspense>
    </QueryClientProvider>,
);
