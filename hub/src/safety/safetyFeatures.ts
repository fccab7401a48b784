import { AlarmSync } from '../alarms/alarmSync.js';
import type { Feature } from '../feature.js';
import type { HubContext } from '../hubContext.js';
import { BuildingInputs } from './buildingLink/buildingInputs.js';
import { BuildingOutputs } from './buildingLink/buildingOutputs.js';
import { FrostMonitor } from './monitoring/frostMonitor.js';
import { HealthMonitor } from './monitoring/healthMonitor.js';
import { HeartbeatMonitor } from './monitoring/heartbeatMonitor.js';
import { OfflineMonitor } from './monitoring/offlineMonitor.js';
import { UnansweredCommandMonitor } from './monitoring/unansweredCommandMonitor.js';
import { AwayMode } from './security/awayMode.js';
import { DoorLog } from './security/doorLog.js';
import { MotionAlarm } from './security/motionAlarm.js';
import { Relock } from './security/relock.js';
import { SmokeDetection } from './smoke/smokeDetection.js';
import { SmokeSirens } from './smoke/smokeSirens.js';
import { LeakDetection } from './water/leakDetection.js';
import { LeakShutoff } from './water/leakShutoff.js';
import { ValveClosures } from './water/valveClosures.js';
import { ValveMovement } from './water/valveMovement.js';
import { ValveTest } from './water/valveTest.js';
import { ValveTestSchedule } from './water/valveTestSchedule.js';

/** In start order, which is also the order of their listeners and interlocks. */
export function createSafetyFeatures(context: HubContext): Feature[] {
  const leakShutoff = new LeakShutoff(context);
  const valveClosures = new ValveClosures(context);
  const valveTest = new ValveTest(context, valveClosures);
  const smokeSirens = new SmokeSirens(context);
  const motionAlarm = new MotionAlarm(context);
  return [
    // First, so that no other listener runs between a wet report and the close command.
    new LeakDetection(context, leakShutoff),
    new SmokeDetection(context, smokeSirens),
    // Before the shut-off, which starts its next attempt when a command times out.
    new UnansweredCommandMonitor(context),
    new BuildingInputs(context),
    leakShutoff,
    smokeSirens,
    new AlarmSync(context),
    valveClosures,
    new ValveMovement(context),
    valveTest,
    new ValveTestSchedule(context, valveTest),
    new BuildingOutputs(context),
    new Relock(context),
    new DoorLog(context),
    motionAlarm,
    new AwayMode(context, motionAlarm, valveClosures),
    new HealthMonitor(context),
    new FrostMonitor(context),
    new HeartbeatMonitor(context),
    new OfflineMonitor(context),
  ];
}
