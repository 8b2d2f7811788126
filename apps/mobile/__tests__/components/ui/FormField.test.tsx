import { fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import { FormField } from '@/components/ui/FormField';
import { ThemeProvider } from '@/contexts/ThemeContext';

function NameForm({ errors, onSubmit }) {
  const { control, getValues } = useForm({ defaultValues: { name: '' }, errors });
  return (
    <FormField control={control} name="name" label="Name" onSubmitEditing={() => onSubmit(getValues())} />
  );
}

test('writes the typed text to the form', () => {
  const onSubmit = jest.fn();
  render(<NameForm onSubmit={onSubmit} />, { wrapper: ThemeProvider });
  fireEvent.changeText(screen.getByLabelText('Name'), 'Weekly');
  fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  expect(onSubmit).toHaveBeenCalledWith({ name: 'Weekly' });
});

test('shows and announces the error of its field', async () => {
  render(<NameForm errors={{ name: { message: 'Enter a name' } }} />, { wrapper: ThemeProvider });
  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name');
});
