import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, CardRow, SectionHeader } from '@/components';

const SECTIONS = [
  {
    name: 'shared',
    tone: 'primary',
    topics: [
      { name: 'status', icon: 'pulse' },
      { name: 'alarms', icon: 'notifications' },
      { name: 'sirens', icon: 'flame' },
      { name: 'waterChecks', icon: 'water' },
    ],
  },
  {
    name: 'private',
    tone: 'neutral',
    topics: [
      { name: 'activity', icon: 'eye-off' },
      { name: 'people', icon: 'people' },
      { name: 'control', icon: 'lock-closed' },
    ],
  },
] as const;

/** Users consent on this list, so it must match the `Unit` and `ForwardedAlarm` schemas. */
export function SharingSummary() {
  const { t } = useTranslation();
  return SECTIONS.map((section) => (
    <Fragment key={section.name}>
      <SectionHeader title={t(`association.sharing.${section.name}`)} />
      <CardList>
        {section.topics.map(({ name, icon }) => (
          <CardRow
            key={name}
            icon={icon}
            tone={section.tone}
            {...t(`association.sharing.topics.${name}`, { returnObjects: true })}
          />
        ))}
      </CardList>
    </Fragment>
  ));
}
