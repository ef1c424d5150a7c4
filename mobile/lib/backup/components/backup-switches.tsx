import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { SwitchRow } from '@/components/ui/row';
import type { BackupSettings } from '@/stores/db/facts';

const SWITCHES = [
    { name: 'enabled', title: 'Back up this phone', icon: CloudUpload, tint: 'blue' },
    { name: 'wifiOnly', title: 'Wi-Fi only', icon: Wifi, tint: 'teal' },
    {
        name: 'chargingOnly',
        title: 'Back up while charging only',
        icon: BatteryCharging,
        tint: 'green',
    },
] as const;

/** A list and no component, so that the group around it can draw its lines between the rows. */
export const backupSwitches = (
    settings: BackupSettings,
    onChange: (settings: BackupSettings) => void
): ReactElement[] =>
    SWITCHES.map(({ name, ...row }) => (
        <SwitchRow
            key={name}
            {...row}
            isOn={settings[name]}
            onChange={(isOn) => onChange({ ...settings, [name]: isOn })}
        />
    ));
