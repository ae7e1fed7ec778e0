import { ForgotPasswordScreen } from '../features/auth/ForgotPasswordScreen';
import { SetPinScreen } from '../features/auth/SetPinScreen';
import { SignInScreen } from '../features/auth/SignInScreen';
import { SignUpScreen } from '../features/auth/SignUpScreen';
import { WelcomeScreen } from '../features/auth/WelcomeScreen';
import { AppStack } from './AppStack';

export function SignedOut() {
    return (
        <AppStack
            screens={{
                Welcome: () => WelcomeScreen,
                SignUp: () => SignUpScreen,
                SignIn: () => SignInScreen,
                ForgotPassword: () => ForgotPasswordScreen,
            }}
        />
    );
}

export function NeedsPin() {
    return <AppStack screens={{ SetPin: () => SetPinScreen }} />;
}
