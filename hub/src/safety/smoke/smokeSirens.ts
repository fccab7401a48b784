import { DURATIONS_MS } from '../../contract/constants.js';
import type { Feature } from '../../feature.js';
import type { HubContext } from '../../hubContext.js';
import { SirenGroup } from '../sirenGroup.js';
import { StoredDeadlines } from '../storedDeadlines.js';

const RELAY_ID = 'association';

/** Sounds every detector while the home has unsilenced smoke, or the association relays an alarm. */
export class SmokeSirens implements Feature {
  private readonly sirens: SirenGroup;
  private readonly silences: StoredDeadlines;
  private readonly relay: StoredDeadlines;

  constructor(private readonly context: HubContext) {
    this.sirens = new SirenGroup(
      context,
      ['smoke'],
      () => context.alarms.hasAudibleAlarm('smoke') || this.relay.hasDeadline(RELAY_ID),
    );
    this.silences = new StoredDeadlines(context, 'protection/smokeSilences', (deviceId) => {
      const record = context.alarms.findAlarm('smoke', deviceId);
      if (record) context.alarms.setSilenced(record, false);
    });
    this.relay = new StoredDeadlines(context, 'smoke/relay', () => this.sirens.updateSirens());
  }

  startFeature(): void {
    const { bus, requests } = this.context;
    requests.setHandler('applyRelayedSirens', ({ remainingMs }) => this.applyRelay(remainingMs));
    bus.addListener('homeReleasing', () => this.applyRelay(0));
    bus.addListener('alarmsChanged', (alarmType) => {
      if (alarmType !== 'smoke') return;
      this.sirens.updateSirens();
      this.updateSilences();
    });
  }

  invalidateSirens(): void {
    this.sirens.invalidateSirens();
  }

  private applyRelay(remainingMs: number): void {
    if (remainingMs > 0) {
      this.relay.setDeadline(RELAY_ID, Math.min(remainingMs, DURATIONS_MS.buildingAlarm));
    } else {
      this.relay.cancelDeadline(RELAY_ID);
    }
    this.sirens.updateSirens();
  }

  private updateSilences(): void {
    for (const { id } of this.context.home.listDevices('smoke')) {
      const record = this.context.alarms.findAlarm('smoke', id);
      if (!record?.isSilenced || !record.isCausePresent) {
        this.silences.cancelDeadline(id);
      } else if (!this.silences.hasDeadline(id)) {
        this.silences.setDeadline(id, DURATIONS_MS.smokeSilence);
      }
    }
  }
}
