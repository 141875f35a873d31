import type { ReactElement } from 'react';
import { useTemplates } from '../../api/templates';
import { NotFoundState } from '../../components/NotFoundState';
import { PlaceholderScreen } from '../../components/PlaceholderScreen';
import { QueryContent } from '../../components/QueryContent';
import type { ScreenProps } from '../../navigation/routes';
import { TemplateForm } from './TemplateForm';

export function TemplateFormScreen({ route }: ScreenProps<'TemplateForm'>): ReactElement {
  const query = useTemplates();
  const template = query.data?.find(({ id }) => id === route.params.templateId);
  if (template) return <TemplateForm key={template.id} template={template} />;
  return (
    <PlaceholderScreen>
      <QueryContent query={query}>
        {() => (
          <NotFoundState
            icon="grid-outline"
            title="This template is gone"
            message="The Playground has others to choose from."
          />
        )}
      </QueryContent>
    </PlaceholderScreen>
  );
}
