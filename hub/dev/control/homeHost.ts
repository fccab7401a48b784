import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import type { Clock } from '../../src/clock.js';
import { startSimulatedHome, type SimulatedHome } from '../simulator/simulatedHome.js';
import { createSnapshot, restoreSnapshot, type HomeSnapshot } from './homeSnapshot.js';

export class NotFoundError extends Error {}

/** The simulated homes of one process. With `stateFilePath` they outlive the process. */
export class HomeHost {
  readonly homes = new Map<string, SimulatedHome>();

  constructor(
    private readonly clock: Clock,
    private readonly stateFilePath?: string,
  ) {}

  async restoreHomes(): Promise<void> {
    if (!this.stateFilePath || !existsSync(this.stateFilePath)) return;
    const snapshots = JSON.parse(readFileSync(this.stateFilePath, 'utf8')) as [
      string,
      HomeSnapshot,
    ][];
    for (const [homeId, snapshot] of snapshots) {
      await restoreSnapshot(await this.ensureHome(homeId), snapshot);
    }
  }

  async stopHomes(): Promise<void> {
    this.saveHomes();
    await Promise.all([...this.homes.values()].map((home) => home.stopSimulation()));
  }

  getHome(homeId: string): SimulatedHome {
    const home = this.homes.get(homeId);
    if (!home) throw new NotFoundError(`No home has id ${homeId}`);
    return home;
  }

  async ensureHome(homeId: string): Promise<SimulatedHome> {
    if (this.homes.has(homeId)) return this.getHome(homeId);
    const home = await startSimulatedHome({ clock: this.clock, isDynamic: true });
    this.homes.set(homeId, home);
    // Leak and smoke state cannot be read, so a hub that starts after its devices would not know it.
    void home.broker
      .waitForSubscription()
      .then(() => home.devices.forEach((device) => device.sendValues()));
    return home;
  }

  async deleteHome(homeId: string): Promise<void> {
    await this.getHome(homeId).stopSimulation();
    this.homes.delete(homeId);
    this.saveHomes();
  }

  /** Resolves when the hub has handled the MQTT messages that `change` caused. */
  async changeHome<Result>(
    homeId: string,
    change: (home: SimulatedHome) => Result,
  ): Promise<Awaited<Result>> {
    const home = this.getHome(homeId);
    const result = await change(home);
    await home.flush();
    this.saveHomes();
    return result;
  }

  private saveHomes(): void {
    if (!this.stateFilePath) return;
    const snapshots = [...this.homes].map(([homeId, home]) => [homeId, createSnapshot(home)]);
    mkdirSync(dirname(this.stateFilePath), { recursive: true });
    writeFileSync(`${this.stateFilePath}.tmp`, JSON.stringify(snapshots));
    renameSync(`${this.stateFilePath}.tmp`, this.stateFilePath);
  }
}
