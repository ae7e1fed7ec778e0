import { useController } from 'react-hook-form';
import { amountProps } from './amountProps';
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

export function NairaField({ form, name = 'nairaKobo', ...props }) {
    const { value, onChange, error } = useFormControl(form, name);
    return (
        <Field
            label="Amount"
            prefix="₦"
            large
            error={error}
            {...amountProps(value, onChange)}
            {...props}
        />
    );
}

/** The error of a form that belongs to none of its fields. */
export function FormError({ form }) {
    const message = form.formState.errors.root?.message;
    return message ? <Notice>{message}</Notice> : null;
}
