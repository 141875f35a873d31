import type { TemplateField, TemplateValues } from '@keel/core';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { ChipRow } from '../../components/ChipRow';
import { FormTextField } from '../../components/FormTextField';
import { Text } from '../../components/Text';

interface TemplateFieldInputProps<Field> {
  field: Field;
  control: Control<TemplateValues>;
}

export function TemplateFieldInput({
  field,
  control,
}: TemplateFieldInputProps<TemplateField>): ReactElement {
  if (field.type === 'choice') return <ChoiceInput field={field} control={control} />;
  return (
    <FormTextField
      control={control}
      name={field.key}
      label={formatLabel(field)}
      placeholder={field.example}
      enterKeyHint={field.type === 'text' ? 'done' : undefined}
      multiline={field.type === 'longtext'}
    />
  );
}

function ChoiceInput({
  field,
  control,
}: TemplateFieldInputProps<Extract<TemplateField, { type: 'choice' }>>): ReactElement {
  const {
    field: { value, onChange },
  } = useController({ control, name: field.key });
  const label = formatLabel(field);
  return (
    <View>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <ChipRow
        label={label}
        options={field.options.map((option) => ({ value: option, label: option }))}
        value={value}
        onChange={(option) => onChange(option === value && !field.required ? '' : option)}
        isWrapping
      />
    </View>
  );
}

function formatLabel({ label, required }: TemplateField): string {
  return required ? label : `${label} (optional)`;
}
