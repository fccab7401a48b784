import type { Translations } from '../en';

export const dashboard: Translations['dashboard'] = {
  tabs: { safety: 'Trygghet', energy: 'Strøm', climate: 'Klima', devices: 'Enheter' },
  greeting: {
    night: 'Hei, {{name}}',
    morning: 'God morgen, {{name}}',
    afternoon: 'God dag, {{name}}',
    evening: 'God kveld, {{name}}',
  },
  switchHome: '{{name}}, bytt hjem',
  history: 'Alarmhistorikk',
  historyWithAlarms_one: 'Alarmhistorikk, {{count}} åpen alarm',
  historyWithAlarms_other: 'Alarmhistorikk, {{count}} åpne alarmer',
};
