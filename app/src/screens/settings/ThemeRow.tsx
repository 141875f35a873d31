import { useState, type ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { MenuSheet } from '../../components/MenuSheet';
import { setThemePreference, useThemeStore } from '../../theme';

const THEME_OPTIONS = [
  { value: 'system', label: 'System', icon: 'phone-portrait-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
] as const;

export function ThemeRow(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const preference = useThemeStore((state) => state.preference);
  return (
    <>
      <ListRow
        icon="contrast-outline"
        title="Theme"
        value={THEME_OPTIONS.find(({ value }) => value === preference)?.label}
        hasChevron
        hasDivider
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        title="Theme"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        items={THEME_OPTIONS.map(({ value, label, icon }) => ({
          label,
          icon,
          isSelected: value === preference,
          onPress: () => setThemePreference(value),
        }))}
      />
    </>
  );
}
