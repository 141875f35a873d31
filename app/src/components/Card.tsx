import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, radii, type Tone } from '../theme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  tone?: Tone;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function Card({
  tone = 'neutral',
  style,
  onPress,
  onLongPress,
  ...props
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[tone], style];
  if (!onPress && !onLongPress) return <View {...props} style={cardStyle} />;
  return <Touchable {...props} onPress={onPress} onLongPress={onLongPress} style={cardStyle} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderRadius: radii.card, padding: 16 },
  neutral: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  accent: { backgroundColor: colors.accentBackground },
  success: { backgroundColor: colors.successBackground },
  danger: { backgroundColor: colors.dangerBackground },
}));
