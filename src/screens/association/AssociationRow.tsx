import { useTranslation } from 'react-i18next';
import { useAssociation } from '@/api/resources/associations';
import type { Association } from '@/api/schema';
import { CardRow } from '@/components';
import { useAppNavigation } from '@/navigation/stack';
import { sortUnitsBySeverity, UNIT_STYLES } from './units/unitStatus';

interface Props {
  association: Association;
}

/** Opens an association that the user manages, and names its most severe ongoing alarm. */
export function AssociationRow({ association: { id, name } }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [worstUnit] = sortUnitsBySeverity(useAssociation(id).query.data?.units ?? []);
  const rowProps = {
    title: name,
    isIconFilled: true,
    onPress: () => navigation.navigate('ManagedAssociation', { associationId: id }),
  };

  if (!worstUnit?.alarmType) {
    return <CardRow {...rowProps} icon="business" subtitle={t('homes.associations.manager')} />;
  }
  return (
    <CardRow
      {...rowProps}
      icon={UNIT_STYLES[worstUnit.alarmType].icon}
      tone="danger"
      subtitle={t(`association.alarmTitles.${worstUnit.alarmType}`, { name: worstUnit.name })}
    />
  );
}
