import { type ReactElement, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { parseTempo } from '../../domain/metronome/parseTempo';
import { type LimitedTempo, MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '../../domain/metronome/tempo';
import { RefusalError } from '../../domain/RefusalError';
import { useSheetAutoFocus } from '../../hooks/common/useSheetAutoFocus';
import { Button } from '../common/Button';
import { Sheet, type SheetVisibility } from '../common/Sheet';
import { TextField } from '../common/TextField';

interface TempoFormProps {
  tempoBpm: number;
  onSubmit(tempo: LimitedTempo): void;
}

function TempoForm({ tempoBpm, onSubmit }: TempoFormProps): ReactElement {
  const [text, setText] = useState(String(tempoBpm));
  const [errorMessage, setErrorMessage] = useState<string>();
  const inputRef = useRef<TextInput>(null);
  useSheetAutoFocus(() => inputRef.current?.focus());

  function submitTempo(): void {
    try {
      onSubmit(parseTempo(text));
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      setErrorMessage(error.message);
    }
  }

  function changeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(undefined);
  }

  return (
    <>
      <TextField
        label="Beats per minute"
        hint={`From ${MIN_TEMPO_BPM} to ${MAX_TEMPO_BPM}`}
        error={errorMessage}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitTempo}
        submitBehavior="submit"
        inputMode="numeric"
        returnKeyType="done"
        ref={inputRef}
        selectTextOnFocus
      />
      <Button label="Set tempo" onPress={submitTempo} />
    </>
  );
}

export function TempoEntrySheet({ isVisible, onClose, ...formProps }: TempoFormProps & SheetVisibility): ReactElement {
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title="Tempo">
      <TempoForm {...formProps} />
    </Sheet>
  );
}
