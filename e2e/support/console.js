import { expect } from '@playwright/test';

/** What an agent can do with the console in `page`. */
export function deskOn(page) {
    const desk = {
        page,
        button: (name) => page.getByRole('button', { name, exact: true }),
        field: (label) => page.getByLabel(label, { exact: true }),
        click: (name) => desk.button(name).click(),
        fill: (label, text) => desk.field(label).fill(text),
        open: (name) => page.getByRole('link', { name, exact: true }).click(),
        sees: (text) => expect(page.getByText(text).first()).toBeVisible(),
        async signIn(email, password) {
            await desk.fill('E-mail', email);
            await desk.fill('Password', password);
            await desk.click('Sign in');
        },
    };
    return desk;
}

export async function openConsole(page, stack, path = '') {
    const { demo } = await stack.control('GET', '/state');
    const desk = deskOn(page);
    await page.goto(`${stack.appUrl}/console${path}`);
    await desk.signIn(demo.agentEmail, demo.agentPassword);
    return desk;
}
