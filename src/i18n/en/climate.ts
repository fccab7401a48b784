export const climate = {
  rooms: 'Rooms',
  metrics: { tempC: 'Temperature', co2: 'CO₂ ppm', humidity: 'Humidity' },
  banner: {
    title: 'Indoor climate',
    indoors: '{{temperature}} indoors',
    frostRisk: 'Risk of frost in {{names}}.',
    poorAir: 'The air is poor in {{names}}.',
    veryHumid: 'It is very humid in {{names}}.',
    stuffy: '{{names}} could use fresh air.',
    humid: 'It is humid in {{names}}.',
    dry: 'The air is dry in {{names}}.',
    offline: 'No new readings from {{names}}.',
    fresh: 'The air is fresh.',
    noCo2: 'A CO₂ sensor would also show how fresh the air is.',
    outdated: 'These are the last known readings. They may have changed.',
    ventilation: 'Ventilation at level {{level}} since {{time}}.',
    ventilationOff: 'Ventilation is off.',
  },
  conditions: {
    frostRisk: {
      label: 'Frost risk',
      advice: 'Pipes can freeze. Turn up the heat and close the windows.',
    },
    poorAir: { label: 'Poor air', advice: 'CO₂ is very high. Open a window now.' },
    veryHumid: { label: 'Very humid', advice: 'Mould can grow if this lasts. Air the room well.' },
    stuffy: { label: 'Stuffy', advice: 'CO₂ is high. Open a window or turn up the ventilation.' },
    humid: {
      label: 'Humid',
      advice: 'Normal after a shower or cooking. Air the room if it lasts.',
    },
    dry: { label: 'Dry', advice: 'Common in cold weather. A slightly lower temperature helps.' },
    offline: {
      label: 'Offline',
      advice: 'The sensor isn’t reporting. Check its power or battery.',
    },
    warm: { label: 'Warm', advice: 'Warmer than most people like it.' },
    cool: { label: 'Cool', advice: 'Cooler than most people like it.' },
    fresh: { label: 'Fresh', advice: 'The air is good. There is nothing to do.' },
    comfortable: {
      label: 'Comfortable',
      advice: 'The readings are normal. CO₂ isn’t measured here.',
    },
  },
  empty: {
    title: 'No climate readings yet',
    noSensor:
      'An air sensor shows a room’s temperature, CO₂ and humidity, and can steer the ventilation.',
    awaitingReport: 'They appear when the sensor sends its first report.',
    pair: 'Add air sensor',
  },
  room: {
    current: 'Right now',
    lastKnown: 'Last known',
    history: 'Last 24 hours',
    empty: {
      title: 'No readings in the last 24 hours',
      message: 'The charts fill in as the sensors report.',
    },
  },
  chart: {
    range: '{{lowest}} to {{highest}}',
    summary: '{{title}} in the last 24 hours, {{range}}',
    thresholds: { co2: 'Stuffy from {{value}} ppm', humidity: 'Humid from {{value}}' },
  },
};
