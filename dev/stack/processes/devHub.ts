import path from 'node:path';
import { LOOPBACK_HOST } from '../network';
import type { SimulatedHomeClient } from '../simulator/simulatedHomeClient';
import { TcpProxy } from '../tcpProxy';
import { forkDevEntry, type ProcessContext } from './devEntry';
import type { DevServer, HubCredentials } from './devServer';
import type { NodeProcess } from './nodeProcess';

export interface HubRecord extends HubCredentials {
  label: string;
  isPluggedIn: boolean;
}

export interface HubContext extends ProcessContext {
  server: DevServer;
  saveState: () => void;
}

/** A hub's dev entry, with a power switch and a link to the server that can be cut. */
export class DevHub {
  readonly serverLink: TcpProxy;
  private nodeProcess: NodeProcess | undefined;
  private serverLinkPort: Promise<number> | undefined;

  constructor(
    private readonly context: HubContext,
    readonly record: HubRecord,
    readonly simulator: SimulatedHomeClient,
  ) {
    this.serverLink = new TcpProxy(context.server.port);
  }

  get serial(): string {
    return this.record.serial;
  }

  get isRunning(): boolean {
    return this.nodeProcess?.isRunning ?? false;
  }

  /** Resolves when the hub has started, which is before it connects to broker and server. */
  async startHub(): Promise<void> {
    const environment = await this.createEnvironment();
    if (this.isRunning) return;
    const name = `hub ${this.record.label}`;
    const { nodeProcess, ready } = forkDevEntry(this.context, 'hub', environment, name);
    this.nodeProcess = nodeProcess;
    await ready;
  }

  /** Unplugging is a power cut: the hub gets no time to shut down. */
  async setPluggedIn(isPluggedIn: boolean): Promise<void> {
    this.record.isPluggedIn = isPluggedIn;
    this.context.saveState();
    await (isPluggedIn ? this.startHub() : this.nodeProcess?.stopProcess('SIGKILL'));
  }

  async stopHub(): Promise<void> {
    await this.nodeProcess?.stopProcess();
    this.serverLink.stopProxy();
    this.serverLinkPort = undefined;
  }

  private async createEnvironment(): Promise<Record<string, string>> {
    this.serverLinkPort ??= this.serverLink.startProxy();
    return {
      SERVER_URL: `http://${LOOPBACK_HOST}:${await this.serverLinkPort}`,
      HUB_SERIAL: this.serial,
      HUB_SECRET: this.record.secret,
      MQTT_URL: (await this.simulator.getHome()).mqttUrl,
      MQTT_BASE_TOPIC: 'zigbee2mqtt',
      DATA_DIRECTORY: path.join(this.context.dataDirectory, 'hubs', this.serial),
      OCPP_HOST: LOOPBACK_HOST,
      OCPP_PORT: '0',
    };
  }
}
