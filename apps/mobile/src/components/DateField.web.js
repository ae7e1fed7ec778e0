import { radius, type, useColors } from '../theme';
import { Labelled } from './ui';

export function DateField({ label, value, earliest, latest, error, onChange }) {
    const colors = useColors();
    const style = {
        height: 50,
        padding: '0 14px',
        border: `1px solid ${colors.outline}`,
        borderRadius: radius.sm,
        background: colors.card,
        color: colors.text,
        font: `16px ${type.body.fontFamily}`,
    };
    return (
        <Labelled label={label} error={error}>
            <input
                type="date"
                aria-label={label}
                min={earliest}
                max={latest}
                value={value ?? ''}
                style={style}
                onChange={({ target }) => onChange(target.value || null)}
            />
        </Labelled>
    );
}
