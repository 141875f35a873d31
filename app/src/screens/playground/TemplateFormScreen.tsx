import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTemplates } from '../../api/templates';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { layout } from '../../theme';
import { TemplateForm } from './TemplateForm';

export function TemplateFormScreen({ route }: ScreenProps<'TemplateForm'>): ReactElement {
  const query = useTemplates();
  const template = query.data?.find(({ id }) => id === route.params.templateId);
  if (template) return <TemplateForm key={template.id} template={template} />;
  return (
    <Screen>
      <View style={styles.content}>
        <QueryContent query={query}>
          {() => (
            <EmptyState
              icon="grid-outline"
              tone="neutral"
              title="This template is gone"
              message="Go back to the Playground to choose another."
            />
          )}
        </QueryContent>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, paddingHorizontal: layout.gutter } });
