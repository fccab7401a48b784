import { useTranslation } from 'react-i18next';
import type { ForwardedAlarm } from '@/api/schema';
import { Button, StatusBanner } from '@/components';
import { useAppNavigation } from '@/navigation/stack';
import { useAnnouncement } from '@/utils/useAnnouncement';
import { useFormatters } from '@/utils/useFormatters';
import { CallFireServiceButton } from '../../alarms/CallButtons';
import { useManagedAssociation } from '../AssociationProvider';
import { getBannerContent } from './bannerContent';

interface Props {
  alarms: ForwardedAlarm[];
}

/** The banner, followed by what a manager can do about each type of ongoing alarm. */
export function AssociationStatus({ alarms }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const association = useManagedAssociation();
  const banner = getBannerContent(association, alarms, useFormatters());
  const alarmTypes = new Set(association.units.map(({ alarmType }) => alarmType));
  useAnnouncement(banner.title);

  return (
    <>
      <StatusBanner icon="business" {...banner} />
      {alarmTypes.has('smoke') && <CallFireServiceButton variant="danger" />}
      {alarmTypes.has('leak') && (
        <Button
          variant={alarmTypes.has('smoke') ? 'outline' : 'primary'}
          icon="water"
          label={t('association.waterCheck.open')}
          onPress={() => navigation.navigate('WaterCheck', { associationId: association.id })}
        />
      )}
    </>
  );
}
