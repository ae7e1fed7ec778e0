import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '../../theme';

export function Mark({ size = 44 }) {
    const colors = useColors();
    return (
        <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
            <Rect width={48} height={48} rx={15} fill={colors.fill} />
            <Path
                d="M17 34V14l14 20V14M11 21.5h26M11 26.5h26"
                fill="none"
                stroke={colors.onFill}
                strokeWidth={3}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        </Svg>
    );
}
