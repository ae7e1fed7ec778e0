import { useState } from 'react';
import { ChevronDown } from '../../components/icons';
import { Row, RowGroup } from '../../components/ui';
import { useColors } from '../../theme';

const QUESTIONS = {
    'My sale is pending. Where is my money?':
        'With the bank. We keep asking until it is paid or fails. If it fails, your crypto comes back in full, with no fee, and we tell you either way.',
    'It says Paid, but my bank shows nothing':
        'Some banks credit late, or send no alert, so check the balance itself. Open the sale and share its receipt with your bank: they can trace it by its NIP session id.',
    'My crypto deposit has not arrived':
        'It shows under Receive once the sender has really sent it, and is credited when the network confirms it. If it went on another network than the one shown, send us its transaction id.',
    'What are the rates and fees?':
        'Our rate is 1.5% from the market’s, and a trade has a fee of 0.5%, at least ₦50. You see both before your PIN. Deposits, transfers and bills have no fee.',
    'How do I raise my limit?':
        'Open More, then Limits, and tap Raise my limit. We need your legal name and a photo of an ID. The day’s total starts again at midnight in Lagos.',
};

export function Questions() {
    const [opened, setOpened] = useState(null);
    const { quiet } = useColors();
    return (
        <RowGroup>
            {Object.entries(QUESTIONS).map(([question, answer]) => (
                <Row
                    key={question}
                    aria-expanded={question === opened}
                    title={question}
                    detail={question === opened && answer}
                    end={question !== opened && <ChevronDown size={18} color={quiet} />}
                    onPress={() => setOpened(question === opened ? null : question)}
                />
            ))}
        </RowGroup>
    );
}
