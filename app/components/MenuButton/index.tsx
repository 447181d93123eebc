import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet, type SheetOption } from '@/components/OptionSheet';
import { RoundButton } from '@/components/RoundButton';

/** The overflow button of a title bar. */
export function MenuButton({ title, options }: { title: string; options: (SheetOption | false)[] }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RoundButton icon="dots-horizontal" label={t('common.moreActions')} onPress={() => setIsOpen(true)} />
      {isOpen && <OptionSheet title={title} options={options} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
