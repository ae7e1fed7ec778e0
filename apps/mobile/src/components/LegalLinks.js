import { openBrowserAsync } from 'expo-web-browser';
import { useConnection } from '../stores/connection';
import { Button, Inline } from './ui';

/** The operator's terms and privacy pages, where they have set them. */
export function LegalLinks() {
    const server = useConnection((state) => state.server);
    const links = [
        ['Terms', server?.termsUrl],
        ['Privacy', server?.privacyUrl],
    ].filter(([, url]) => url);
    return (
        <Inline gap="xl" center>
            {links.map(([label, url]) => (
                <Button
                    key={label}
                    role="link"
                    kind="link"
                    label={label}
                    onPress={() => openBrowserAsync(url)}
                />
            ))}
        </Inline>
    );
}
