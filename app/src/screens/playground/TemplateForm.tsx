import { zodResolver } from '@hookform/resolvers/zod';
import {
  calculatePrice,
  createInitialTemplateValues,
  createTemplateValuesSchema,
  renderTemplatePrompt,
  type Template,
} from '@keel/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useAppConfig } from '../../api/account';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { formatCredits } from '../../components/formatCredits';
import { FormScreen } from '../../components/FormScreen';
import { parseIconName } from '../../components/Icon';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import type { NewChatParams } from '../../navigation/routes';
import { TemplateFieldInput } from './TemplateFieldInput';

export function TemplateForm({ template }: { template: Template }): ReactElement {
  const navigation = useNavigation();
  const { fields, persona, toolRequest } = template;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createTemplateValuesSchema(fields)),
    defaultValues: createInitialTemplateValues(fields),
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit((values) => {
    const params: NewChatParams = {
      text: renderTemplatePrompt(template, values),
      persona,
      toolRequest,
    };
    allowLeaving();
    navigation.dispatch(StackActions.replace('Chat', params));
  });

  return (
    <FormScreen
      title={template.title}
      subtitle={template.description}
      footer={<Button label="Open in chat" onPress={() => void submitForm()} />}
    >
      <TemplateBadges template={template} />
      {fields.map((field) => (
        <TemplateFieldInput key={field.key} field={field} control={control} />
      ))}
      {discardSheet}
    </FormScreen>
  );
}

function TemplateBadges({ template }: { template: Template }): ReactElement | null {
  const { data: config } = useAppConfig();
  if (!config) return null;
  const persona = config.personas.find(({ key }) => key === template.persona);
  const price = calculatePrice(config.creditCosts, template.toolRequest ?? { tool: 'none' }, '');
  return (
    <View style={styles.badges}>
      {persona && <Badge label={persona.name} icon={parseIconName(persona.icon)} />}
      <Badge label={`${formatCredits(price)} when you send`} icon="flash-outline" tone="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: -8 },
});
