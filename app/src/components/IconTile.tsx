import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toneColors, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'neutral', size = 40 }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: colors[background],
        },
      ]}
    >
      <Icon name={icon} size={size / 2} color={tone === 'neutral' ? 'text' : foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
