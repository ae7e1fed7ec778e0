import { useQuery } from '@tanstack/react-query';
import { Switch } from 'react-native';
import { keys } from '../../api/keys';
import { KeyRound, Lock, RotateCcw, ShieldCheck, Smartphone } from '../../components/icons';
import { Notice, Row, RowGroup, Screen } from '../../components/ui';
import { canUnlockDevice, unlockDevice } from '../../platform/deviceUnlock';
import { usePreferences } from '../../stores/preferences';
import { useColors } from '../../theme';

const UNLOCK = 'Unlock before PIN';

/** Turning it off needs an unlock too, or it would guard nothing. */
async function setUnlockBeforePin(unlockBeforePin) {
    if (await unlockDevice()) usePreferences.setState({ unlockBeforePin });
}

export function SecurityScreen({ navigation, route }) {
    const { mark } = useColors();
    const { unlockBeforePin } = usePreferences();
    const canUnlock = useQuery({ queryKey: keys.deviceUnlock, queryFn: canUnlockDevice }).data;
    return (
        <Screen title="Security">
            {route.params?.done && <Notice tone="good">{route.params.done}</Notice>}
            <RowGroup>
                <Row
                    icon={KeyRound}
                    title="Change PIN"
                    detail="You need your current one"
                    onPress={() => navigation.navigate('ChangePin')}
                />
                <Row
                    icon={RotateCcw}
                    title="Forgot PIN"
                    detail="Use your password and a code"
                    onPress={() => navigation.navigate('ForgotPin')}
                />
                <Row
                    icon={Lock}
                    title="Change password"
                    detail="Signs out your other phones"
                    onPress={() => navigation.navigate('ChangePassword')}
                />
                <Row
                    icon={Smartphone}
                    title="Devices"
                    detail="See where you are signed in"
                    onPress={() => navigation.navigate('Devices')}
                />
                <Row
                    icon={ShieldCheck}
                    title={UNLOCK}
                    detail={
                        canUnlock
                            ? 'Ask for your fingerprint, face or screen lock'
                            : 'Needs a phone with a screen lock'
                    }
                    end={
                        <Switch
                            aria-label={UNLOCK}
                            disabled={!canUnlock}
                            value={unlockBeforePin}
                            trackColor={{ true: mark }}
                            onValueChange={setUnlockBeforePin}
                        />
                    }
                />
            </RowGroup>
        </Screen>
    );
}
