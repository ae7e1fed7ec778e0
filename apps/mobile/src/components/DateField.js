import { formatLagosDate, lagosDate } from '@crypto-naira/shared/lagosTime';
import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button, ChoiceField } from './ui';

/** A date from `earliest` to `latest`, optional unless it `isNeeded`. Dates are 'YYYY-MM-DD'. */
export function DateField({ label, value, earliest, latest, isNeeded, error, onChange }) {
    const [today] = useState(() => lagosDate(Date.now()));
    const shown = parseISO(value ?? earliest ?? latest ?? today);
    const [isOpen, setOpen] = useState(false);
    function choose(_event, date) {
        setOpen(false);
        onChange(lightFormat(date, 'yyyy-MM-dd'));
    }
    return (
        <>
            <ChoiceField
                label={label}
                placeholder="None"
                value={value && formatLagosDate(value)}
                error={error}
                onPress={() => setOpen(!isOpen)}
            />
            {isOpen && (
                <DateTimePicker
                    display={Platform.select({ ios: 'inline', default: 'default' })}
                    value={shown}
                    minimumDate={earliest && parseISO(earliest)}
                    maximumDate={latest && parseISO(latest)}
                    onValueChange={choose}
                    onDismiss={() => setOpen(false)}
                />
            )}
            {/* iOS reports only a change, so the day that it opens on cannot be tapped. */}
            {isOpen && Platform.OS === 'ios' && (
                <Button
                    kind="secondary"
                    label="Use this date"
                    onPress={() => choose(null, shown)}
                />
            )}
            {value && !isNeeded && (
                <Button kind="link" label="Remove the date" onPress={() => onChange(null)} />
            )}
        </>
    );
}
