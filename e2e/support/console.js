export async function openConsole(page, stack, path = '') {
    const { demo } = await stack.control('GET', '/state');
    await page.goto(`${stack.appUrl}/console${path}`);
    await page.getByLabel('E-mail').fill(demo.agentEmail);
    await page.getByLabel('Password').fill(demo.agentPassword);
    await page.getByRole('button', { name: 'Sign in' }).click();
    return page;
}
