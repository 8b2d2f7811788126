import { playSelectionHaptic } from '@/utils/haptics';

import { CheckMark } from './CheckMark';
import { Row } from './Row';

interface ChoiceRowProps {
  role: 'checkbox' | 'radio';
  title: string;
  subtitle?: string;
  value?: string;
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ isChecked, onPress, ...rowProps }: ChoiceRowProps) {
  return (
    <Row
      {...rowProps}
      aria-checked={isChecked}
      leading={<CheckMark isChecked={isChecked} />}
      trailing={null}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
    />
  );
}
