import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/api/connection';
import { LANGUAGES } from '@/api/constants';
import { useUpdateCurrentUser } from '@/api/resources/account';
import type { Language } from '@/api/schema';
import { AppText, MenuRow, OptionSheet, showErrorToast } from '@/components';
import { useLanguage } from '@/i18n';

const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', nb: 'Norsk bokmål' };
const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageRow() {
  const { t } = useTranslation();
  const currentLanguage = useLanguage();
  const isOnline = useIsOnline();
  const updateUser = useUpdateCurrentUser();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon="language-outline"
        label={t('settings.language.title')}
        value={LANGUAGE_NAMES[currentLanguage]}
        isDisabled={!isOnline}
        isPending={updateUser.isPending}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('settings.language.title')}
          options={LANGUAGE_OPTIONS}
          value={currentLanguage}
          onSelect={(language) => updateUser.mutate({ language }, { onError: showErrorToast })}
          onClose={() => setIsOpen(false)}
        >
          <AppText variant="secondary">{t('settings.language.hint')}</AppText>
        </OptionSheet>
      )}
    </>
  );
}
