import type { ReactElement } from 'react';
import { Platform, TextInput } from 'react-native';
import { Button } from '../../../components/Button';
import { copyText } from '../../../components/copyText';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { typography, useTheme } from '../../../theme';

interface SelectTextSheetProps {
  isOpen: boolean;
  onClose: () => void;
  text: string;
}

/** On iOS only a text input can select a range; on Android a read-only one cannot select at all. */
export function SelectTextSheet({ text, ...props }: SelectTextSheetProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Sheet
      {...props}
      title="Select text"
      footer={<Button label="Copy all" variant="outline" onPress={() => void copyText(text)} />}
    >
      {Platform.OS === 'ios' ? (
        <TextInput
          aria-label="Message text"
          multiline
          readOnly
          scrollEnabled={false}
          value={text}
          selectionColor={colors.accent}
          style={[typography.body, { color: colors.text }]}
        />
      ) : (
        <Text selectable selectionColor={colors.accent}>
          {text}
        </Text>
      )}
    </Sheet>
  );
}
