import type { PersonaKey } from '@keel/core';
import { startCase } from 'es-toolkit/string/startCase';
import { useAppConfig } from '../api/account';
import { parseIconName, type IconName } from '../components/Icon';

/** Returns the configured name and icon of a persona, or generic ones until the config has loaded. */
export function usePersona(key: PersonaKey): { name: string; icon: IconName } {
  const persona = useAppConfig().data?.personas.find((candidate) => candidate.key === key);
  return { name: persona?.name ?? startCase(key), icon: parseIconName(persona?.icon ?? '') };
}
