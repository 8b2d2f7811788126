import { useState } from 'react';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

interface ChoiceSheetRowProps<Value> {
  icon: IconName;
  title: string;
  message?: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The sheet stays open after a choice, so that the shopper sees its effect and can try another. */
export function ChoiceSheetRow<Value>({
  icon,
  title,
  message,
  options,
  value,
  onChange,
}: ChoiceSheetRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Row icon={icon} title={title} value={selectedLabel} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        {message !== undefined && <Text color="muted">{message}</Text>}
        <RowGroup role="radiogroup" aria-label={title}>
          {options.map((option) => (
            <ChoiceRow
              key={option.label}
              role="radio"
              title={option.label}
              isChecked={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
