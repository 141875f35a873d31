import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { createThemedStyles, layout, noOutline, radii, typography, useTheme } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** Accessible name and placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <Icon name="search-outline" size={18} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        keyboardAppearance={scheme}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={18}
          color="textMuted"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  input: {
    ...noOutline,
    flex: 1,
    minWidth: 0,
    minHeight: layout.touchTarget,
    padding: 8,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
