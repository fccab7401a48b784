import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/api/connection';
import { Button } from '../Button';
import { Notice } from '../Notice';

interface Props {
  label: string;
  personCount: number;
  limit: number;
  renderSheet: (closeSheet: () => void) => ReactNode;
}

/** Opens the sheet that adds a person to a list, or says that the list is full. */
export function AddPersonButton({ label, personCount, limit, renderSheet }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {personCount < limit ? (
        <Button
          variant={personCount === 0 ? 'primary' : 'outline'}
          icon="add"
          label={label}
          isDisabled={!isOnline}
          onPress={() => setIsSheetOpen(true)}
        />
      ) : (
        <Notice tone="neutral" message={t('household.person.limitReached', { limit })} />
      )}
      {isSheetOpen && renderSheet(() => setIsSheetOpen(false))}
    </>
  );
}
