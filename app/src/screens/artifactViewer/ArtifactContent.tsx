import type { Artifact } from '@keel/core';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CodeBlock } from '../../components/markdown/CodeBlock';
import { Markdown } from '../../components/markdown/Markdown';
import { Tabs } from '../../components/Tabs';
import { getServices } from '../../services/services';
import { layout } from '../../theme';

const WEBSITE_TABS = [
  { value: 'preview', label: 'Preview' },
  { value: 'code', label: 'Code' },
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
  const [tab, setTab] = useState<'preview' | 'code'>('preview');
  return (
    <>
      <View style={styles.tabs}>
        <Tabs options={WEBSITE_TABS} value={tab} onChange={setTab} />
      </View>
      {tab === 'preview' ? (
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
  tabs: { paddingHorizontal: layout.gutter },
});
