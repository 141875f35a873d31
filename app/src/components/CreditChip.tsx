import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useUser } from '../api/account';
import { createThemedStyles, radii } from '../theme';
import { formatCredits } from './formatCredits';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Shows the balance and opens Credits & plan. */
export function CreditChip(): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const credits = useUser().data?.credits;
  if (credits === undefined) return null;
  return (
    <Touchable
      aria-label={formatCredits(credits)}
      accessibilityHint="Opens Credits & plan"
      onPress={() => navigation.navigate('Credits')}
      style={styles.target}
    >
      <View style={styles.chip}>
        <Icon name="flash" size={14} color="accentText" />
        <Text variant="label" maxFontSizeMultiplier={1.4}>
          {credits.toLocaleString('en-US')}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { justifyContent: 'center', paddingRight: 10 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
