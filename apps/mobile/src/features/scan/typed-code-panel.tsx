import { useState } from "react";

import { Button } from "@/ui/button";
import { Panel } from "@/ui/panel";
import { TextField } from "@/ui/text-field";

const MAX_CODE_LENGTH = 200;

interface TypedCodePanelProps {
  label: string;
  initialCode: string;
  onSubmit: (code: string) => void;
  onCancel: () => void;
}

export function TypedCodePanel({ label, initialCode, onSubmit, onCancel }: TypedCodePanelProps) {
  const [code, setCode] = useState(initialCode);
  const isBlank = code.trim() === "";

  function handleSubmit() {
    if (!isBlank) onSubmit(code);
  }

  return (
    <Panel>
      <TextField
        label={label}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={handleSubmit}
        autoFocus
        selectTextOnFocus
        autoCapitalize="characters"
        enterKeyHint="search"
        maxLength={MAX_CODE_LENGTH}
      />
      <Button label="Find" disabled={isBlank} onPress={handleSubmit} />
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </Panel>
  );
}
