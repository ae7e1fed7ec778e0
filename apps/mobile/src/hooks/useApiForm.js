import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/** A form checked by `schema`. A refusal thrown by `onValid` is shown beside the field that it names. */
export function useApiForm(schema, defaultValues, onValid) {
    const form = useForm({ resolver: zodResolver(schema), defaultValues });

    function showRefusal({ message, fields = {} }) {
        const named = Object.keys(fields).filter((name) => name in defaultValues);
        for (const name of named) form.setError(name, { message: fields[name] });
        if (named.length === 0) form.setError('root', { message });
    }

    const submit = form.handleSubmit(async (values) => {
        try {
            await onValid(values, form);
        } catch (error) {
            showRefusal(error);
        }
    });
    function fill(values) {
        for (const [name, value] of Object.entries(values))
            form.setValue(name, value, { shouldValidate: true });
    }
    return {
        ...form,
        fill,
        showRefusal,
        submit: () => submit(),
        isBusy: form.formState.isSubmitting,
    };
}
