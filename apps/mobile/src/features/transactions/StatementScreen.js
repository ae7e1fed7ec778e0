import { lagosDate } from '@crypto-naira/shared/lagosTime';
import { MAX_STATEMENT_DAYS, periodRefusal } from '@crypto-naira/shared/schemas/period';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useMe } from '../../api/queries';
import { DateField } from '../../components/DateField';
import { FileText, Share2 } from '../../components/icons';
import { Button, Notice, Screen, Text } from '../../components/ui';
import { useIsOnline } from '../../stores/connection';
import { shareStatementCsv, shareStatementPdf } from './statement';

export function StatementScreen() {
    const me = useMe().data;
    const isOnline = useIsOnline();
    const [today] = useState(() => lagosDate(Date.now()));
    const [period, setPeriod] = useState({ from: `${today.slice(0, 8)}01`, to: today });
    const share = useMutation({ mutationFn: (make) => make(period, me) });
    const refusal =
        period.from && period.to
            ? periodRefusal(period, MAX_STATEMENT_DAYS)
            : { message: 'Choose both days.' };

    const control = (name) => ({
        value: period[name],
        latest: today,
        isNeeded: true,
        onChange(value) {
            share.reset();
            setPeriod({ ...period, [name]: value });
        },
    });
    const button = (make) => ({
        busy: share.isPending && share.variables === make,
        disabled: Boolean(refusal) || !isOnline || share.isPending,
        onPress: () => share.mutate(make),
    });
    const problem = refusal ?? share.error;
    return (
        <Screen title="Statement">
            <Text tone="quiet">
                The PDF has your opening and closing balances. The CSV opens in a spreadsheet.
            </Text>
            <DateField label="First day" {...control('from')} />
            <DateField label="Last day" {...control('to')} />
            {problem && <Notice>{problem.message}</Notice>}
            <Button icon={Share2} label="Share as PDF" {...button(shareStatementPdf)} />
            <Button
                kind="secondary"
                icon={FileText}
                label="Share as CSV"
                {...button(shareStatementCsv)}
            />
        </Screen>
    );
}
