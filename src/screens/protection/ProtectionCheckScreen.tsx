import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsHomeLive } from '@/api/snapshot';
import {
  AppText,
  Card,
  Icon,
  MenuRow,
  QueryView,
  Screen,
  SectionHeader,
  StatusBanner,
} from '@/components';
import type { ScreenProps } from '@/navigation/stack';
import type { Check } from './checks';
import { GapCard } from './GapCard';
import { useChecks } from './useChecks';

function CheckSummary({ gapCount, passedCount }: { gapCount: number; passedCount: number }) {
  const { t } = useTranslation();
  const isLive = useIsHomeLive();
  const hasGaps = gapCount > 0;
  const liveTone = hasGaps ? 'warning' : 'primary';
  return (
    <StatusBanner
      tone={isLive ? liveTone : 'neutral'}
      icon={hasGaps ? 'shield-half' : 'shield-checkmark'}
      title={hasGaps ? t('protection.gapCount', { count: gapCount }) : t('protection.allCovered')}
      lines={[t('protection.passedCount', { passedCount, totalCount: passedCount + gapCount })]}
    />
  );
}

function PassedChecks({ checks }: { checks: Check[] }) {
  const { t } = useTranslation();
  if (checks.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('protection.covered')} />
      <Card>
        {checks.map(({ code }) => (
          <View key={code} className="flex-row gap-3">
            <Icon name="checkmark-circle" color="success" />
            <AppText className="flex-1">{t(`protection.checks.${code}.passed`)}</AppText>
          </View>
        ))}
      </Card>
    </>
  );
}

export function ProtectionCheckScreen({ navigation }: ScreenProps<'ProtectionCheck'>) {
  const { t } = useTranslation();
  const { query, gaps, passedChecks } = useChecks();
  return (
    <Screen title={t('protection.title')} isRefreshable>
      <QueryView query={query} skeletonHeights={[116, 140, 280]}>
        {() => (
          <>
            <CheckSummary gapCount={gaps.length} passedCount={passedChecks.length} />
            {gaps.length > 0 && <SectionHeader title={t('protection.gaps')} />}
            {gaps.map((gap) => (
              <GapCard key={gap.code} gap={gap} />
            ))}
            <PassedChecks checks={passedChecks} />
            <MenuRow
              icon="options-outline"
              label={t('protection.settings.title')}
              onPress={() => navigation.navigate('ProtectionSettings')}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
