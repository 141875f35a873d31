import type { ReactElement } from 'react';
import { createThemedStyles, layout, radii } from '../theme';
import { Button } from './Button';
import type { IconName } from './Icon';

interface FloatingButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** The main action of a list screen. Render it as the last child of `Screen`. */
export function FloatingButton(props: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  return <Button {...props} style={styles.button} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: layout.gutter,
    bottom: 16,
    minHeight: 52,
    borderRadius: radii.pill,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
