import { useController } from 'react-hook-form';
import { Field, Notice } from './ui';

/** Binds a control that takes `value`, `onChange` and `error` to a form from useApiForm. */
export function useFormControl(form, name) {
    const { field, fieldState } = useController({ control: form.control, name });
    return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}

export function FormField({ form, name, ...props }) {
    const { onChange, error, value } = useFormControl(form, name);
    return <Field value={value} onChangeText={onChange} {...props} error={error ?? props.error} />;
}

export function NairaField(props) {
    return (
        <FormField
            name="nairaKobo"
            label="Amount"
            prefix="₦"
            placeholder="0"
            inputMode="decimal"
            large
            {...props}
        />
    );
}

/** The error of a form that belongs to none of its fields. */
export function FormError({ form }) {
    const message = form.formState.errors.root?.message;
    return message ? <Notice>{message}</Notice> : null;
}
