import { FormField } from '../../components/Form';

export function ContactField(props) {
    return (
        <FormField
            name="contact"
            label="Phone number or e-mail"
            placeholder="0803 000 0001"
            inputMode="email"
            autoComplete="username"
            {...props}
        />
    );
}

export function PasswordField({ isNew, form, ...props }) {
    const kind = isNew
        ? { autoComplete: 'new-password', hint: 'At least 8 characters.' }
        : { autoComplete: 'current-password' };
    return (
        <FormField
            form={form}
            name="password"
            label="Password"
            secret
            onSubmitEditing={form.submit}
            {...kind}
            {...props}
        />
    );
}
