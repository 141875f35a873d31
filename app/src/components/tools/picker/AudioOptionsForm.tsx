import {
  calculateAudioCost,
  getRequiredCapability,
  MAX_AUDIO_DURATION_SEC,
  type AppConfig,
  type AudioOptions,
} from '@keel/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../Button';
import { ChipRow } from '../../ChipRow';
import { formatCredits } from '../../formatCredits';
import { Text } from '../../Text';
import { AUDIO_MODE_LABELS } from '../toolLabels';
import { OptionRow } from './OptionRow';

const DEFAULT_OPTIONS_BY_MODE: AudioOptions[] = [
  { mode: 'script' },
  { mode: 'description', durationSec: 30 },
  { mode: 'sound_effect', durationSec: 10 },
];

const DURATIONS_SEC = {
  description: [15, 30, 60, 90, MAX_AUDIO_DURATION_SEC],
  sound_effect: [3, 5, 10, 20, 30],
};

interface AudioOptionsFormProps {
  config: AppConfig;
  initialValue: AudioOptions | undefined;
  onSubmit: (options: AudioOptions) => void;
}

export function AudioOptionsForm({
  config: { creditCosts, toolAvailability },
  initialValue,
  onSubmit,
}: AudioOptionsFormProps): ReactElement {
  const isAvailable = (audio: AudioOptions): boolean =>
    toolAvailability[getRequiredCapability({ tool: 'audio', audio })];
  const [options, setOptions] = useState<AudioOptions>(
    initialValue ?? DEFAULT_OPTIONS_BY_MODE.find(isAvailable) ?? { mode: 'script' },
  );
  const price =
    options.mode === 'script'
      ? `${formatCredits(creditCosts.audioPer30Seconds)} per 30 seconds`
      : `Up to ${formatCredits(calculateAudioCost(creditCosts, options.durationSec))}`;

  return (
    <View style={styles.form}>
      <View role="radiogroup" aria-label="Kind of audio">
        {DEFAULT_OPTIONS_BY_MODE.map((defaults) => (
          <OptionRow
            key={defaults.mode}
            {...AUDIO_MODE_LABELS[defaults.mode]}
            isSelected={defaults.mode === options.mode}
            isAvailable={isAvailable(defaults)}
            onPress={() => setOptions(defaults)}
          />
        ))}
      </View>
      {options.mode !== 'script' && (
        <View>
          <Text variant="label" color="textSecondary">
            Length
          </Text>
          <ChipRow
            isWrapping
            label="Length"
            options={DURATIONS_SEC[options.mode].map((value) => ({ value, label: `${value} s` }))}
            value={options.durationSec}
            onChange={(durationSec) => setOptions({ ...options, durationSec })}
          />
        </View>
      )}
      <Text variant="small" color="textSecondary">
        {`${price}. You pay only for the length you get.`}
      </Text>
      <Button label="Use audio" onPress={() => onSubmit(options)} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: 12 } });
