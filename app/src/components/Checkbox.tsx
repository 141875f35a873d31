import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** A circle completes a task; a square selects an item. */
  shape?: 'circle' | 'square';
  disabled?: boolean;
}

/** Occupies 24 pt of width in a row; its touch target extends 10 pt to each side. */
export function Checkbox({
  label,
  isChecked,
  onChange,
  shape = 'circle',
  disabled,
}: CheckboxProps): ReactElement {
  const styles = useStyles();
  const checkedStyle = shape === 'circle' ? styles.checkedCircle : styles.checkedSquare;
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      style={styles.target}
    >
      <View style={[styles.box, styles[shape], isChecked && checkedStyle]}>
        {isChecked && <Icon name="checkmark" size={16} color="inverseText" />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { alignItems: 'center', justifyContent: 'center', marginHorizontal: -10 },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  circle: { borderRadius: 12 },
  square: { borderRadius: 7 },
  checkedCircle: { borderWidth: 0, backgroundColor: colors.success },
  checkedSquare: { borderWidth: 0, backgroundColor: colors.inverseBackground },
}));
