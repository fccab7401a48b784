import { useTranslation } from 'react-i18next';
import type { BuildingLink } from '@/api/schema';
import { AppText, BadgeRow, CardList, CardRow, SectionHeader } from '@/components';
import { describeCommandFailure } from '@/i18n/describeError';
import { capitalizeText } from '@/utils/text';
import { useFormatters } from '@/utils/useFormatters';

const STATUS_TONES = { done: 'success', refused: 'neutral', failed: 'danger' } as const;

function CommandCard({
  command,
  status,
  reason,
  createdAt,
}: NonNullable<BuildingLink['lastCommand']>) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const isValveCommand = command === 'openValve' || command === 'closeValve';
  const hasOwnExplanation =
    reason === 'notPermitted' || (reason === 'superseded' && status === 'refused');
  return (
    <CardList>
      <BadgeRow
        icon={isValveCommand ? 'water' : 'volume-mute'}
        title={t(`history.commands.${isValveCommand ? command : 'silenceAlarm'}.attempted`)}
        subtitle={capitalizeText(formatDayAndTime(createdAt))}
        badge={{
          label: t(`buildingLink.lastCommand.statuses.${status}`),
          tone: STATUS_TONES[status],
        }}
      />
      {reason !== null && (
        <AppText variant="secondary" className="py-3">
          {hasOwnExplanation
            ? t(`buildingLink.lastCommand.reasons.${reason}`)
            : describeCommandFailure({ reason })}
        </AppText>
      )}
    </CardList>
  );
}

export function LastCommandSection({ lastCommand }: Pick<BuildingLink, 'lastCommand'>) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('buildingLink.lastCommand.title')} />
      {lastCommand ? (
        <CommandCard {...lastCommand} />
      ) : (
        <CardList>
          <CardRow icon="time" {...t('buildingLink.lastCommand.none', { returnObjects: true })} />
        </CardList>
      )}
    </>
  );
}
