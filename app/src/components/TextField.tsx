import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createThemedStyles, noOutline, radii, typography, useTheme } from '../theme';
import { ErrorText } from './ErrorText';
import { Text } from './Text';

/** Fraction of `characterLimit` from which the counter is shown. */
const COUNTER_THRESHOLD = 0.8;

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  characterLimit,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = props.value?.length ?? 0;
  const hasCounter =
    characterLimit !== undefined && characterCount >= characterLimit * COUNTER_THRESHOLD;

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="label" color="textSecondary" style={styles.label}>
          {label}
        </Text>
        {hasCounter && (
          <Text variant="caption" color={characterCount > characterLimit ? 'danger' : 'textMuted'}>
            {`${characterCount}/${characterLimit}`}
          </Text>
        )}
      </View>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        keyboardAppearance={scheme}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          !!error && styles.invalid,
          style,
        ]}
      />
      <ErrorText message={error} />
      {!error && !!hint && (
        <Text variant="small" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
  input: {
    ...noOutline,
    // A line height misaligns the text of a single-line input on iOS.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    minHeight: 48,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  multiline: {
    minHeight: 112,
    maxHeight: 240,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
}));
