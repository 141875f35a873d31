import type { PersonaKey } from '@keel/core';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useAppConfig } from '../../api/account';
import { Icon, parseIconName } from '../../components/Icon';
import { MenuSheet } from '../../components/MenuSheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePersona } from '../../hooks/usePersona';

interface PersonaPickerProps {
  value: PersonaKey;
  onChange: (persona: PersonaKey) => void;
}

export function PersonaPicker({ value, onChange }: PersonaPickerProps): ReactElement {
  const personas = useAppConfig().data?.personas ?? [];
  const { name, icon } = usePersona(value);
  const [isOpen, setIsOpen] = useState(false);

  function open(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Touchable
        aria-label={`Persona: ${name}`}
        disabled={personas.length === 0}
        onPress={open}
        style={styles.button}
      >
        <Icon name={icon} size={18} />
        <Text weight="medium" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.name}>
          {name}
        </Text>
        <Icon name="chevron-down" size={14} color="textSecondary" />
      </Touchable>
      <MenuSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Who should answer?"
        items={personas.map((persona) => ({
          label: persona.name,
          description: persona.description,
          icon: parseIconName(persona.icon),
          isSelected: persona.key === value,
          onPress: () => onChange(persona.key),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 5, flexShrink: 1, marginLeft: -4 },
  name: { flexShrink: 1 },
});
