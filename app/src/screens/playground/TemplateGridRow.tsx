import type { Template } from '@keel/core';
import { useNavigation } from '@react-navigation/native';
import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { parseIconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import type { Tone } from '../../theme';

interface TemplateGridRowProps {
  templates: readonly Template[];
  tone: Tone;
  columnCount: number;
}

export function TemplateGridRow({
  templates,
  tone,
  columnCount,
}: TemplateGridRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {range(columnCount).map((column) => (
        <View key={column} style={styles.cell}>
          {templates[column] && <TemplateCard template={templates[column]} tone={tone} />}
        </View>
      ))}
    </View>
  );
}

function TemplateCard({ template, tone }: { template: Template; tone: Tone }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card
      onPress={() => navigation.navigate('TemplateForm', { templateId: template.id })}
      style={styles.card}
    >
      <IconTile icon={parseIconName(template.icon)} tone={tone} />
      <Text weight="medium" style={styles.title}>
        {template.title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {template.description}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingBottom: 12 },
  cell: { flex: 1 },
  card: { flexGrow: 1, gap: 4, padding: 14 },
  title: { marginTop: 4, lineHeight: 22 },
});
