import { HOUR_MS, MINUTE_MS } from '../../time.js';
import type { LoadPlan } from '../schedule.js';
import { createHold, isHoldActive, type Hold } from './hold.js';
import {
  isSameValue,
  type LoadSettings,
  type LoadType,
  type SettingName,
  type SettingValue,
} from './loadSettings.js';

/** Legionella grows in lukewarm water. The five minutes under 24 h leave time for retries. */
const MAX_WATER_HEATER_OFF_MS = 24 * HOUR_MS - 5 * MINUTE_MS;
const REHEAT_DURATION_MS = 2 * HOUR_MS;

interface Setting {
  name: SettingName;
  value: SettingValue;
}

/** What the hub stores about a load, chiefly to tell the user's settings from its own. */
export interface LoadRecord {
  normal: LoadSettings;
  /** Stored here because the device registry can lose its last five minutes in a power cut. */
  reported: LoadSettings;
  /** What the hub has sent and the device has not reported, oldest first. */
  unconfirmed: Setting[];
  hold: Hold | null;
  /** A person chose the setpoint during the current Away period. */
  overridesAway: boolean;
  offSince: number | null;
  reheatUntil: number | null;
}

export interface LoadConditions {
  type: LoadType;
  time: number;
  plan: LoadPlan | undefined;
  /** Away is on and the admin has chosen that it lowers the heating. */
  isAway: boolean;
}

export const EMPTY_LOAD_RECORD: LoadRecord = {
  normal: {},
  reported: {},
  unconfirmed: [],
  hold: null,
  overridesAway: false,
  offSince: null,
  reheatUntil: null,
};

export function recordSentSetting(record: LoadRecord, setting: Setting): LoadRecord {
  const otherSettings = record.unconfirmed.filter((sent) => !isSameSetting(sent, setting));
  return { ...record, unconfirmed: [...otherSettings, setting] };
}

/** A changed value that the hub did not send was chosen at the device itself. */
export function recordReportedSetting(
  record: LoadRecord,
  setting: Setting,
  conditions: LoadConditions,
): LoadRecord {
  const { name, value } = setting;
  const sentIndex = record.unconfirmed.findIndex((sent) => isSameSetting(sent, setting));
  if (sentIndex >= 0) {
    const unconfirmed = record.unconfirmed.filter(
      (sent, index) => sent.name !== name || index > sentIndex,
    );
    return { ...record, unconfirmed, reported: { ...record.reported, [name]: value } };
  }
  if (record.reported[name] === value) return record;
  // A charger also starts by itself, after a reboot or when plugged in, and that is no hold.
  const isManual = record.reported[name] !== undefined && conditions.type !== 'evCharger';
  if (!isManual) return setNormalValue(record, setting);
  return recordUserSetting(record, setting, { ...conditions, isAutomation: false });
}

/** A daily automation must not undo Away, so its setpoint is lowered like any normal one. */
export function recordUserSetting(
  record: LoadRecord,
  setting: Setting,
  { plan, time, isAway, isAutomation }: LoadConditions & { isAutomation: boolean },
): LoadRecord {
  // The charge current says how fast to charge, not when.
  if (setting.name === 'currentA') return setNormalValue(record, setting);
  return {
    ...setNormalValue(record, setting),
    hold: plan ? createHold(plan, time) : null,
    overridesAway: isAway && !isAutomation,
    reheatUntil: null,
  };
}

/** Applies the passing of time and the changes of plan and Away. */
export function advanceLoadRecord(record: LoadRecord, conditions: LoadConditions): LoadRecord {
  const { type, plan, time, isAway } = conditions;
  const hold = isHoldActive(record.hold, plan, time) ? record.hold : null;
  // Once the plan switches a load, an earlier manual "off" is no longer its normal state.
  const isSwitchedByPlan = plan && !hold && record.reported.on !== undefined;
  return {
    ...record,
    hold,
    normal: isSwitchedByPlan ? { ...record.normal, on: true } : record.normal,
    overridesAway: record.overridesAway && isAway,
    ...(type === 'waterHeater' && trackOffTime(record, conditions)),
  };
}

/** A heater with no rule is exempt: its owner may have drained the tank. */
function trackOffTime(record: LoadRecord, { plan, time }: LoadConditions) {
  if (!plan) return { offSince: null, reheatUntil: null };
  const offSince = record.reported.on === false ? Math.min(record.offSince ?? time, time) : null;
  if (offSince !== null && time - offSince >= MAX_WATER_HEATER_OFF_MS) {
    return { offSince, reheatUntil: record.reheatUntil ?? time + REHEAT_DURATION_MS };
  }
  return { offSince, reheatUntil: time < (record.reheatUntil ?? 0) ? record.reheatUntil : null };
}

function setNormalValue(record: LoadRecord, { name, value }: Setting): LoadRecord {
  return {
    ...record,
    normal: { ...record.normal, [name]: value },
    reported: { ...record.reported, [name]: value },
  };
}

function isSameSetting(first: Setting, second: Setting): boolean {
  return first.name === second.name && isSameValue(first.value, second.value);
}
