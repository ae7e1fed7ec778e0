import { keys } from '../../api/keys';
import { useGet } from '../../api/queries';
import { CopyButton } from '../../components/CopyButton';
import { Card, Facts, Loaded, Screen, Text } from '../../components/ui';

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
                        <Text variant="display" center figures selectable>
                            {virtualAccountNumber}
                        </Text>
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
