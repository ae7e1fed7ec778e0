import { createNavigationContainerRef } from '@react-navigation/native';

/** The signed-in stack, for what stands outside its screens. */
export const rootNavigation = createNavigationContainerRef();

const PAYMENT_FORMS = ['Sell', 'Buy', 'Send', 'Withdraw', 'Bills', 'Request', 'Result'];

/** Shows a payment's result in place of its form, so that going back cannot confirm it again. */
export function showResult(params) {
    const kept = rootNavigation
        .getRootState()
        .routes.filter(({ name }) => !PAYMENT_FORMS.includes(name));
    rootNavigation.reset({ index: kept.length, routes: [...kept, { name: 'Result', params }] });
}
