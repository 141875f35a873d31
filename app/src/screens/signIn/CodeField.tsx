import { extractCodeDigits, SIGN_IN_CODE_LENGTH } from '@keel/core';
import { range } from 'es-toolkit/math/range';
import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { ErrorText } from '../../components/ErrorText';
import { Text } from '../../components/Text';
import { createThemedStyles, noOutline, radii, useTheme } from '../../theme';

interface CodeFieldProps {
  code: string;
  error?: string;
  onChange: (code: string) => void;
}

/** One invisible input over a box per digit, so that paste and autofill work as in any field. */
export function CodeField({ code, error, onChange }: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(code.length, SIGN_IN_CODE_LENGTH - 1);

  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary">
        Code
      </Text>
      <View>
        <View aria-hidden style={styles.boxes}>
          {range(SIGN_IN_CODE_LENGTH).map((index) => (
            <View
              key={index}
              style={[
                styles.box,
                isFocused && index === activeIndex && styles.activeBox,
                !!error && styles.invalidBox,
              ]}
            >
              <Text variant="title" weight="medium" maxFontSizeMultiplier={1.3}>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label="Code"
          accessibilityHint={error}
          value={code}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={scheme}
          style={styles.input}
          onChangeText={(text) => onChange(getNextCode(code, text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
      <ErrorText message={error} />
    </View>
  );
}

/** Digits that do not fit after `code`, such as a pasted code, replace it. */
function getNextCode(code: string, text: string): string {
  const digits = extractCodeDigits(text);
  if (digits.length <= SIGN_IN_CODE_LENGTH) return digits;
  return digits.slice(code.length, code.length + SIGN_IN_CODE_LENGTH);
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  boxes: { flexDirection: 'row', gap: 8 },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  activeBox: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalidBox: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    ...noOutline,
    position: 'absolute',
    inset: 0,
    color: colors.background,
    // Every tap lands after text this small, so the caret stays at the end.
    fontSize: 1,
    // iOS delivers no touches to a view whose opacity is below 0.01.
    opacity: 0.02,
  },
}));
