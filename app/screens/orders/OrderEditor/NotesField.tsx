import { useFlashListContext } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { TextField } from '@/components/TextField';
import { LAYOUT } from '@/config/layout';

/** Sits at the top of the line list's footer, and scrolls there when its keyboard opens, which iOS does not do. */
export function NotesField({ value, onChange }: { value: string; onChange(value: string): void }) {
  const { t } = useTranslation();
  const listContext = useFlashListContext();
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const list = listContext?.getRef();
      if (!list || !inputRef.current?.isFocused()) return;
      const footerOffset = list.getFirstItemOffset() + list.getChildContainerDimensions().height;
      list.scrollToOffset({ offset: footerOffset, animated: true });
    });
    return () => subscription.remove();
  }, [listContext]);

  return (
    <TextField
      ref={inputRef}
      kind="growing"
      label={t('fields.notes')}
      value={value}
      style={LAYOUT.fill}
      onChangeText={onChange}
    />
  );
}
