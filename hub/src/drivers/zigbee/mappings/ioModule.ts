import { encodeFlag, findSensorFlags, findSwitches, readFlag } from '../features.js';
import type { MapDevice } from './mapping.js';

export const mapIoModule: MapDevice<'ioModule'> = ({ features }) => {
  const [openInput, closeInput, silenceInput] = findSensorFlags(features, /^input(_?\d+)?$/);
  const [leakOutput, valveClosedOutput] = findSwitches(features);
  if (!silenceInput || !leakOutput || !valveClosedOutput) return undefined;
  return {
    likelihood: 'high',
    stateFeatures: [openInput, closeInput, silenceInput, leakOutput, valveClosedOutput],
    readState: (payload) => ({
      openInput: readFlag(openInput, payload),
      closeInput: readFlag(closeInput, payload),
      silenceInput: readFlag(silenceInput, payload),
      leakOutput: readFlag(leakOutput, payload),
      valveClosedOutput: readFlag(valveClosedOutput, payload),
    }),
    encodeCommand: ({ command, value }) =>
      command === 'setOutputs'
        ? {
            ...encodeFlag(leakOutput, value.leakOutput),
            ...encodeFlag(valveClosedOutput, value.valveClosedOutput),
          }
        : undefined,
  };
};
