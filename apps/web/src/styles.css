@import 'tailwindcss';
@import '@fontsource-variable/inter';

@theme {
    --font-sans: 'Inter Variable', system-ui, sans-serif;
    --color-brand: #15803d;
    --color-quiet: #556378;
}

@layer base {
    body {
        @apply bg-slate-50 text-sm text-slate-900 antialiased;
        overflow-wrap: anywhere;
    }
}

@layer components {
    .card {
        @apply rounded-2xl border border-slate-200 bg-white p-4;
    }
    .rows {
        @apply divide-y divide-slate-200 rounded-2xl border border-slate-200 bg-white *:p-4;
    }
    .field {
        @apply min-h-11 w-full rounded-xl border border-slate-300 bg-white px-3 py-2 text-base outline-brand placeholder:text-quiet;
    }
    .button {
        @apply inline-flex min-h-11 max-w-full shrink-0 cursor-pointer items-center justify-center gap-2 rounded-xl border border-slate-300 bg-white px-4 font-semibold active:opacity-70 disabled:opacity-50;
    }
    .button.main {
        @apply border-brand bg-brand text-white;
    }
    .link {
        @apply font-semibold text-brand hover:underline;
    }
    .figures {
        @apply w-full text-right whitespace-nowrap tabular-nums;
        :is(th, td) {
            @apply px-2.5 py-3 first:pl-4 first:text-left last:pr-4;
        }
        thead th {
            @apply font-medium text-quiet;
        }
        tbody tr {
            @apply border-t border-slate-200;
        }
    }
    .warning {
        @apply rounded-xl bg-amber-100 p-3 font-medium text-amber-900;
    }
    .section-title {
        @apply text-base font-semibold;
    }
    .page-title {
        @apply text-2xl font-bold tracking-tight;
    }
}
