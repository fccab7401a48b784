import { buildAssociation, buildForwardedAlarm, buildUnit } from '@test/associationFixtures';
import { NOW } from '@test/fixtures';
import type { ForwardedAlarm, Unit } from '@/api/schema';
import { synchronizeClock } from '@/utils/serverClock';
import { createFormatters } from '@/utils/useFormatters';
import { getBannerContent } from './bannerContent';

function getContent(units: Unit[], alarms: ForwardedAlarm[] = [], { isLive = true } = {}) {
  synchronizeClock(NOW);
  const association = { ...buildAssociation({ units }), isLive, updatedAt: Date.parse(NOW) };
  return getBannerContent(association, alarms, createFormatters('en', 'Europe/Oslo'));
}

describe('getBannerContent', () => {
  it('names smoke before a newer leak', () => {
    const units = [buildUnit('3B'), buildUnit('4B', 'leak'), buildUnit('5A', 'smoke')];
    const alarms = [
      buildForwardedAlarm(),
      buildForwardedAlarm({ unitName: '5A', type: 'smoke', roomName: 'Hallway' }),
    ];

    expect(getContent(units, alarms)).toEqual({
      tone: 'danger',
      title: 'Smoke in 5A',
      lines: ['Hallway · 19:30', 'Alarm in 1 more unit', '1 of 3 units are OK'],
    });
  });

  it('reports an alarm that is missing from the loaded feed', () => {
    const content = getContent([buildUnit('4B', 'leak')], [buildForwardedAlarm({ isOver: true })]);

    expect(content.title).toBe('Leak in 4B');
    expect(content.lines).not.toContain('Kitchen · 19:30');
  });

  it('counts offline units', () => {
    expect(getContent([buildUnit('3B'), buildUnit('4B', 'offline')]).lines).toEqual([
      '1 of 2 units are OK',
      '1 is offline and can’t report alarms',
    ]);
  });

  it('warns when every unit is offline', () => {
    expect(getContent([buildUnit('4B', 'offline')])).toMatchObject({
      tone: 'warning',
      title: 'No unit is reporting',
    });
  });

  it('keeps a cached alarm and adds its timestamp', () => {
    const content = getContent([buildUnit('4B', 'leak')], [], { isLive: false });

    expect(content.title).toBe('Leak in 4B');
    expect(content.lines).toContain('Showing the units as of 19:30');
  });
});
