import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useText } from '../../../text/language.tsx';
import { IconButton } from '../../icon-button.tsx';
import { Divider } from '../../layout.tsx';
import { useTheme } from '../../theme.ts';
import { radius, space } from '../../tokens.ts';
import type { MapInsets } from '../map-props.ts';
import { mapText } from '../text.ts';

interface ZoomButtonsProps {
  insets: MapInsets;
  onZoom: (levels: number) => void;
}

export function ZoomButtons({ insets, onZoom }: ZoomButtonsProps): ReactNode {
  const text = useText(mapText);
  const { colors, raised } = useTheme();
  return (
    <View
      style={[
        { position: 'absolute', top: insets.top + space.lg, left: insets.left + space.lg },
        { borderRadius: radius.tile, backgroundColor: colors.surface },
        raised,
      ]}
    >
      <IconButton icon={Plus} label={text.zoomIn} size={44} onPress={() => onZoom(1)} />
      <Divider />
      <IconButton icon={Minus} label={text.zoomOut} size={44} onPress={() => onZoom(-1)} />
    </View>
  );
}
