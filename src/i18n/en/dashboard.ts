export const dashboard = {
  tabs: { safety: 'Safety', energy: 'Energy', climate: 'Climate', devices: 'Devices' },
  greeting: {
    night: 'Hello, {{name}}',
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  switchHome: '{{name}}, switch home',
  history: 'Alarm history',
  historyWithAlarms_one: 'Alarm history, {{count}} open alarm',
  historyWithAlarms_other: 'Alarm history, {{count}} open alarms',
};
