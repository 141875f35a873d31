import type { Artifact } from '@keel/core';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ChipRow } from '../../components/ChipRow';
import { CodeBlock } from '../../components/markdown/CodeBlock';
import { Markdown } from '../../components/markdown/Markdown';
import { getServices } from '../../services/services';
import { layout } from '../../theme';

const WEBSITE_MODES = [
  { value: 'preview', label: 'Preview', icon: 'eye-outline' },
  { value: 'code', label: 'Code', icon: 'code-slash-outline' },
] as const;

export function ArtifactContent({ artifact }: { artifact: Artifact }): ReactElement {
  const { kind, content, language } = artifact;
  if (kind === 'website') return <WebsiteContent artifact={artifact} />;
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
      {kind === 'code' ? (
        <CodeBlock code={content} language={language} />
      ) : (
        <Markdown text={content} />
      )}
    </ScrollView>
  );
}

function WebsiteContent({ artifact }: { artifact: Artifact }): ReactElement {
  const { WebsiteView } = getServices();
  const [mode, setMode] = useState<'preview' | 'code'>('preview');
  return (
    <>
      <View style={styles.modes}>
        <ChipRow label="View" options={WEBSITE_MODES} value={mode} onChange={setMode} />
      </View>
      {mode === 'preview' ? (
        <WebsiteView title={artifact.title} html={artifact.content} />
      ) : (
        <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
          <CodeBlock code={artifact.content} language="html" />
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  page: { padding: layout.gutter },
  modes: { paddingHorizontal: layout.gutter, paddingVertical: 4 },
});
