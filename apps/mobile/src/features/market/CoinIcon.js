import Svg, { Circle, Path } from 'react-native-svg';
import { Avatar } from '../../components/ui';
import LOGOS from './coinLogos.json';

/** The logos are from cryptocurrency-icons (CC0). A coin that has none gets its initial. */
export function CoinIcon({ code, size = 40 }) {
    const logo = LOGOS[code];
    if (!logo) return <Avatar name={code} size={size} />;
    return (
        <Svg width={size} height={size} viewBox="0 0 32 32" aria-hidden>
            <Circle cx={16} cy={16} r={16} fill={logo.color} />
            {logo.paths.map((path) => (
                <Path key={path.d} fill="white" {...path} />
            ))}
        </Svg>
    );
}
