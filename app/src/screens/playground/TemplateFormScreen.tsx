import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTemplates } from '../../api/templates';
import { NotFoundState } from '../../components/NotFoundState';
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
            <NotFoundState
              icon="grid-outline"
              title="This template is gone"
              message="The Playground has others to choose from."
            />
          )}
        </QueryContent>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, paddingHorizontal: layout.gutter } });
