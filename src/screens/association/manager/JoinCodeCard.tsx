import { useTranslation } from 'react-i18next';
import { AppText, Button, Card } from '@/components';
import { useManagedAssociation } from '../AssociationProvider';
import { formatJoinCode, useShareJoinCodeAction } from './joinCode';

export function JoinCodeCard() {
  const { t } = useTranslation();
  const { joinCode } = useManagedAssociation();
  const shareAction = useShareJoinCodeAction();
  return (
    <Card>
      <AppText
        variant="banner"
        color="link"
        selectable
        aria-label={[...joinCode].join(' ')}
        className="pt-1 text-center tracking-[3px]"
      >
        {formatJoinCode(joinCode)}
      </AppText>
      <AppText variant="secondary" className="text-center">
        {t('association.joinCode.hint')}
      </AppText>
      <Button icon="share-outline" {...shareAction} />
    </Card>
  );
}
