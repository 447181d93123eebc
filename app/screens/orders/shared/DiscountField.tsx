import type { ParseKeys } from 'i18next';
import { useRef, useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { RoundButton } from '@/components/RoundButton';
import { TextField, type TextFieldProps } from '@/components/TextField';

interface DiscountFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

/** A discount with its own `+` key, which the decimal keypad lacks. */
export function DiscountField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: DiscountFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [isKeyUsed, setIsKeyUsed] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const errorKey = fieldState.error?.message as ParseKeys | undefined;
  const text: string = field.value;
  const canAppendPart = /\d$/.test(text);

  function appendPart() {
    field.onChange(`${text}+`);
    setIsKeyUsed(true);
    requestAnimationFrame(() => inputRef.current?.focus());
  }

  return (
    <TextField
      ref={inputRef}
      kind="decimal"
      // After the key, the next digit must extend the text and not replace it.
      selectTextOnFocus={!isKeyUsed}
      value={text}
      placeholder="0"
      suffix="%"
      error={errorKey && t(errorKey)}
      onChangeText={field.onChange}
      onBlur={() => {
        setIsKeyUsed(false);
        field.onBlur();
      }}
      trailing={
        <RoundButton
          icon="plus-box"
          iconSize={26}
          label={t('orders.addDiscountPart')}
          color="primary"
          background="transparent"
          isDisabled={!canAppendPart}
          onPress={appendPart}
        />
      }
      {...fieldProps}
    />
  );
}
