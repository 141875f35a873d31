import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type ThemePreference = 'system' | 'light' | 'dark';

interface ThemeState {
  preference: ThemePreference;
}

/** The preference belongs to the device, so it outlasts sign-out. */
export const useThemeStore = create<ThemeState>()(
  persist((): ThemeState => ({ preference: 'system' }), {
    name: 'themePreference',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setThemePreference(preference: ThemePreference): void {
  useThemeStore.setState({ preference });
}
