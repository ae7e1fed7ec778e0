// Each tone is a text colour with the tint that it is readable on.
export const light = {
    page: '#F8FAFC',
    card: '#FFFFFF',
    well: '#F1F5F9',
    wash: '#F0FDF4',
    line: '#E2E8F0',
    outline: '#CBD5E1',
    text: '#0F172A',
    quiet: '#556378',
    fill: '#15803D',
    onFill: '#FFFFFF',
    mark: '#16A34A',
    scrim: 'rgba(15, 23, 42, 0.45)',
    tones: {
        good: { ink: '#15803D', tint: '#DCFCE7' },
        waiting: { ink: '#92400E', tint: '#FEF3C7' },
        bad: { ink: '#B91C1C', tint: '#FEE2E2' },
        info: { ink: '#0369A1', tint: '#E0F2FE' },
        neutral: { ink: '#475569', tint: '#F1F5F9' },
    },
};

export const dark = {
    page: '#020617',
    card: '#0F172A',
    well: '#1E293B',
    wash: '#052E16',
    line: '#1E293B',
    outline: '#334155',
    text: '#F1F5F9',
    quiet: '#94A3B8',
    fill: '#15803D',
    onFill: '#FFFFFF',
    mark: '#22C55E',
    scrim: 'rgba(0, 0, 0, 0.6)',
    tones: {
        good: { ink: '#4ADE80', tint: '#052E16' },
        waiting: { ink: '#FCD34D', tint: '#422006' },
        bad: { ink: '#FCA5A5', tint: '#450A0A' },
        info: { ink: '#7DD3FC', tint: '#082F49' },
        neutral: { ink: '#CBD5E1', tint: '#1E293B' },
    },
};
