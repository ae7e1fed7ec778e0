import { formatLagosDate } from '@crypto-naira/shared/lagosTime';
import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button, ChoiceField } from './ui';

/** An optional date from `earliest` on. Dates are 'YYYY-MM-DD'. */
export function DateField({ label, value, earliest, error, onChange }) {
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
                    value={parseISO(value ?? earliest)}
                    minimumDate={parseISO(earliest)}
                    onValueChange={choose}
                    onDismiss={() => setOpen(false)}
                />
            )}
            {value && <Button kind="link" label="Remove the date" onPress={() => onChange(null)} />}
        </>
    );
}
