import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export async function sharePdf(html, title) {
    const { uri } = await printToFileAsync({ html });
    await shareAsync(uri, {
        mimeType: 'application/pdf',
        UTI: 'com.adobe.pdf',
        dialogTitle: title,
    });
}

export const shareText = (message) => Share.share({ message });
