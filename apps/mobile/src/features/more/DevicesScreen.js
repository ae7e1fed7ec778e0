import { useState } from 'react';
import { api } from '../../api/client';
import { keys } from '../../api/keys';
import { useGet } from '../../api/queries';
import { AskSheet } from '../../components/AskSheet';
import { LogOut, Smartphone } from '../../components/icons';
import { IconButton, Loaded, Row, RowGroup, Screen } from '../../components/ui';
import { formatMoment } from '../../platform/moments';

export function DevicesScreen() {
    const query = useGet(keys.devices, '/devices');
    const [chosen, setChosen] = useState(null);
    return (
        <Screen title="Devices" onRefresh={query.refetch}>
            <Loaded query={query}>
                {({ devices }) => (
                    <RowGroup>
                        {devices.map((device) => (
                            <Row
                                key={device.id}
                                icon={Smartphone}
                                title={device.name}
                                detail={
                                    device.current
                                        ? 'This device'
                                        : `Last used ${formatMoment(device.lastSeenAt)}`
                                }
                                end={
                                    !device.current && (
                                        <IconButton
                                            label={`Sign out ${device.name}`}
                                            icon={LogOut}
                                            onPress={() => setChosen(device)}
                                        />
                                    )
                                }
                            />
                        ))}
                    </RowGroup>
                )}
            </Loaded>
            {chosen && (
                <AskSheet
                    title={`Sign out ${chosen.name}?`}
                    action="Yes, sign it out"
                    onAction={() => api.delete(`/devices/${chosen.id}`)}
                    onClose={() => setChosen(null)}
                >
                    If you do not know this device, change your password too.
                </AskSheet>
            )}
        </Screen>
    );
}
