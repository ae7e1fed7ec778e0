import { keys } from '../../api/keys';
import { useGet } from '../../api/queries';
import { CopyButton } from '../../components/CopyButton';
import { Amount, Card, Facts, Loaded, Screen, Text } from '../../components/ui';

export function FundScreen() {
    const query = useGet(keys.nairaAccount, '/naira-account');
    return (
        <Screen title="Add naira" onRefresh={query.refetch}>
            <Text tone="quiet">
                Transfer to this account from any bank. It is yours alone, and we tell you when the
                money arrives.
            </Text>
            <Loaded query={query}>
                {({ virtualAccountNumber, virtualBankName, virtualAccountName }) => (
                    <Card>
                        <Amount variant="display" center selectable>
                            {virtualAccountNumber}
                        </Amount>
                        <CopyButton label="Copy account number" text={virtualAccountNumber} />
                        <Facts
                            facts={[
                                ['Bank', virtualBankName],
                                ['Account name', virtualAccountName],
                            ]}
                        />
                    </Card>
                )}
            </Loaded>
        </Screen>
    );
}
