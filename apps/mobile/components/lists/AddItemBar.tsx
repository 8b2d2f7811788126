import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard, View, type TextInput as NativeTextInput } from 'react-native';

import { FormError } from '@/components/ui/FormError';
import { IconButton } from '@/components/ui/IconButton';
import { TextInput } from '@/components/ui/TextInput';
import { createStyles } from '@/contexts/ThemeContext';
import { useAddItems } from '@/hooks/lists/useAddItems';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { t } from '@/i18n';
import type { ShoppingList } from '@/services/api/types';
import type { NewItem } from '@/services/sync/listActions';
import { showToast } from '@/stores/toastStore';
import { BORDER_WIDTH, radii, spacing } from '@/theme/layout';
import { createOpenItemCheck, getCapacityError } from '@/utils/listItems';
import { listItemSchema } from '@/utils/listSchemas';
import { parseItemInput, type ParsedItem } from '@/utils/quantity';

import { ItemSuggestions } from './ItemSuggestions';

const BAR_HEIGHT = 48;

function getInputError(list: ShoppingList, { text, quantity }: ParsedItem): string | undefined {
  if (text === '') return undefined;
  const { error } = listItemSchema.safeParse({ text, quantity: quantity ?? '' });
  return getCapacityError(list, 1) ?? error?.issues[0]?.message;
}

interface AddItemBarProps {
  list: ShoppingList;
  onAdded: () => void;
}

export function AddItemBar({ list, onAdded }: AddItemBarProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const inputRef = useRef<NativeTextInput>(null);
  const [input, setInput] = useState('');
  const [isTyping, setIsTyping] = useState(false);
  const addItems = useAddItems();

  const typedItem = parseItemInput(input);
  const error = getInputError(list, typedItem);
  const isOpen = createOpenItemCheck(list.items);

  // Android's back button hides the keyboard without a blur event.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => {
      inputRef.current?.blur();
      setIsTyping(false);
    });
    return () => subscription.remove();
  }, []);

  function addItem(item: NewItem) {
    inputRef.current?.focus();
    if (item.text === '' || error) return;
    if (item.quantity === null && isOpen(item.text)) {
      showToast({ message: t('lists.add.duplicate', { name: item.text }) });
      setInput('');
    } else if (addItems(list, [item])) {
      AccessibilityInfo.announceForAccessibility(t('lists.add.added', { name: item.text }));
      setInput('');
      onAdded();
    }
  }

  return (
    <>
      {error ? (
        <FormError message={error} />
      ) : (
        (isTyping || input !== '' || list.items.length === 0) && (
          <ItemSuggestions typedItem={typedItem} isOpen={isOpen} onSelect={addItem} />
        )
      )}
      <View style={styles.bar}>
        <View style={[styles.field, isTyping && styles.focused, error !== undefined && styles.invalid]}>
          <TextInput
            ref={inputRef}
            aria-label={t('lists.add.label')}
            placeholder={t(isNarrow ? 'lists.add.label' : 'lists.add.placeholder')}
            value={input}
            onChangeText={setInput}
            onFocus={() => setIsTyping(true)}
            onSubmitEditing={() => addItem(typedItem)}
            submitBehavior="submit"
            // react-native-web does not read `submitBehavior`.
            blurOnSubmit={false}
            enterKeyHint="next"
          />
        </View>
        <IconButton
          icon="add"
          label={t('lists.add.submit')}
          variant="filled"
          onPress={() => addItem(typedItem)}
          style={styles.button}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: {
    flex: 1,
    minHeight: BAR_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  button: { width: BAR_HEIGHT, height: BAR_HEIGHT },
}));
