import { createContext, use, useState, type ReactElement } from 'react';
import { Text as NativeText, ScrollView, View } from 'react-native';
import { createThemedStyles, radii, useTheme } from '../../theme';
import { copyText } from '../copyText';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { createCodeSplitter } from './codeSplitter';
import { highlightCode } from './highlightCode';
import { MemoizedItems } from './MemoizedItems';

const LanguageContext = createContext('');

interface CodeBlockProps {
  code: string;
  /** A language name, or the info string of a fence, whose first word is one. */
  language?: string | null;
}

export function CodeBlock({ code, language }: CodeBlockProps): ReactElement {
  const styles = useStyles();
  const [splitCode] = useState(createCodeSplitter);
  const languageName = language?.trim().split(/\s/, 1).join('').toLowerCase() ?? '';
  const trimmedCode = code.trimEnd();
  return (
    <View style={styles.block}>
      <View style={styles.header}>
        <Text variant="label" color="textMuted" numberOfLines={1} style={styles.language}>
          {languageName || 'code'}
        </Text>
        <IconButton
          icon="copy-outline"
          label="Copy code"
          size={16}
          color="textSecondary"
          onPress={() => void copyText(trimmedCode)}
        />
      </View>
      <ScrollView horizontal tabIndex={0}>
        <View style={styles.code}>
          <LanguageContext value={languageName}>
            <MemoizedItems items={splitCode(trimmedCode)} renderItem={renderChunk} />
          </LanguageContext>
        </View>
      </ScrollView>
    </View>
  );
}

function renderChunk(code: string): ReactElement {
  return <CodeChunk code={code} />;
}

function CodeChunk({ code }: { code: string }): ReactElement {
  const { colors } = useTheme();
  // A text view may collapse an empty last line.
  const paddedCode = code === '' || code.endsWith('\n') ? `${code} ` : code;
  return (
    <Text variant="code">
      {highlightCode(paddedCode, use(LanguageContext)).map(({ text, color }, index) =>
        color === 'text' ? (
          text
        ) : (
          <NativeText key={index} style={{ color: colors[color] }}>
            {text}
          </NativeText>
        ),
      )}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  language: { flex: 1 },
  code: { paddingHorizontal: 16, paddingVertical: 12 },
}));
